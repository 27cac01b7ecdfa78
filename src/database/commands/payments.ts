import { deriveId } from '@/domain/deriveId';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { applyPayments, isReversible } from '@/domain/payment/allocatePayments';
import type { PaymentDetails } from '@/domain/payment/paymentSchema';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, Invoice, LocalDate, Timestamp } from '@/types/api';
import { listInvoicePayments } from '../queries/payments';
import type { RecordWriter } from '../RecordWriter';

async function getSentInvoice(writer: RecordWriter, invoiceId: Id): Promise<Invoice> {
  const invoice = await writer.find('invoice', invoiceId);
  if (!invoice?.sentAt) {
    throw new UserFacingError('Send this invoice before recording a payment.');
  }
  return invoice;
}

/** Records any amount; the part above the balance becomes a refund due. Give an id to make a repeat record nothing. */
export async function recordPayment(
  writer: RecordWriter,
  invoiceId: Id,
  details: PaymentDetails & { id?: Id; statementRowId?: Id },
): Promise<void> {
  const { childId } = await getSentInvoice(writer, invoiceId);
  if (details.id === undefined || (await writer.find('payment', details.id)) === null) {
    await writer.create('payment', { ...details, invoiceId, childId, reversedAt: null, refundedOn: null });
  }
}

/**
 * Records the balance, if there is one. Only a reversal reopens a paid invoice, so the number of reversals identifies
 * this payment, and two devices that both mark the invoice paid create the same record.
 */
export async function markInvoicePaid(
  writer: RecordWriter,
  invoiceId: Id,
  details: Omit<PaymentDetails, 'amountPence'>,
): Promise<void> {
  const payments = await listInvoicePayments(writer, invoiceId);
  const amountPence = getBalancePence(applyPayments(await getSentInvoice(writer, invoiceId), payments));
  if (amountPence > 0) {
    const reversalCount = payments.filter((payment) => payment.reversedAt !== null).length;
    const id = deriveId('markPaid', invoiceId, reversalCount);
    if (await writer.find('payment', id)) {
      throw new UserFacingError('An earlier try wasn’t accepted. Discard it in “Changes that need a look” first.');
    }
    await recordPayment(writer, invoiceId, { ...details, id, amountPence });
  }
}

export async function reversePayment(writer: RecordWriter, paymentId: Id, reversedAt: Timestamp): Promise<void> {
  const payment = await writer.find('payment', paymentId);
  if (payment && !isReversible(payment)) {
    throw new UserFacingError('This payment can no longer be reversed.');
  }
  await writer.update('payment', paymentId, { reversedAt });
}

/** A null refundedOn makes the refund due again. */
export async function setRefundDate(writer: RecordWriter, paymentId: Id, refundedOn: LocalDate | null): Promise<void> {
  await writer.update('payment', paymentId, { refundedOn });
}
