import { deriveId } from '@/domain/deriveId';
import { getRefundPence } from '@/domain/invoice/invoiceLines';
import type { DateRange } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Child, Contract, Invoice, LocalDate } from '@/types/api';
import { buildInvoice, sendDraft } from '../factories/invoices';
import { buildPayment } from '../factories/payments';
import { buildContract, buildContractBookings, buildSchedule } from '../factories/schedule';
import { billPeriod } from '../testing/billPeriod';
import type { ApiClient } from './ApiClient';

const SEND_TIME = '19:30';
const WEEKDAYS = [1, 2, 3, 4, 5];

/**
 * Gives child a contract and a paid invoice for period. It then ends the contract on lastDate, refunds the rest of
 * period and archives child. period must have a working day after lastDate.
 */
export async function createLeaver(
  api: ApiClient,
  child: Child,
  period: DateRange,
  lastDate: LocalDate,
): Promise<void> {
  function sendInvoice(date: LocalDate, contract: Contract, invoices: Invoice[]): Promise<Invoice> {
    const fields = billPeriod(
      { childId: child.id, schedule: buildSchedule({ contracts: [contract] }), invoices },
      period,
    );
    return sendDraft(api.withTime(toTimestamp(date, SEND_TIME)), buildInvoice(child, fields));
  }

  const terms = { startsOn: period.start, bookings: buildContractBookings('09:00', '12:00', WEEKDAYS) };
  const contract = await api.create('contract', buildContract(child, terms));
  const advanceInvoice = await sendInvoice(period.start, contract, []);
  await api.create('payment', buildPayment(advanceInvoice, { date: period.start }));

  const endedContract = await api.update('contract', contract.id, { endsOn: lastDate });
  const finalInvoice = await sendInvoice(lastDate, endedContract, [advanceInvoice]);
  await api.create('refund', {
    id: deriveId('refund', finalInvoice.id),
    invoiceId: finalInvoice.id,
    childId: child.id,
    date: lastDate,
    amountPence: getRefundPence(finalInvoice.lines),
  });
  await api.update('child', child.id, { archived: true });
}
