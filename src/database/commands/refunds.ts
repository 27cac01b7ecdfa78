import { deriveId } from '@/domain/deriveId';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import type { Invoice, LocalDate } from '@/types/api';
import type { RecordWriter } from '../RecordWriter';

/** Records that the invoice's refund due was paid on date. Recording it twice stores it once. */
export async function recordRefund(writer: RecordWriter, invoice: Invoice, date: LocalDate): Promise<void> {
  const id = deriveId('refund', invoice.id);
  if (!(await writer.find('refund', id))) {
    await writer.create('refund', {
      id,
      invoiceId: invoice.id,
      childId: invoice.childId,
      date,
      amountPence: getRefundPence(invoice.lines),
    });
  }
}
