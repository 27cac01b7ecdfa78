import { buildRunItem, suggestRunMonth, type RunItem } from '@/domain/billing/billingRun';
import { runsOnOrAfter } from '@/domain/contract/contractDates';
import type { DateRange } from '@/domain/time/localDate';
import type { Id, Invoice, LocalDate } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { IS_ISSUED } from '../schema/contractIndexes';
import { getBillingRecords, listBillableChildren } from './billing';
import { listContracts } from './contracts';
import { listChildDrafts } from './invoices';

export interface BillingRun {
  period: DateRange;
  items: RunItem[];
}

function findIssuedInvoice(reader: RecordReader, childId: Id, date: LocalDate): Promise<Invoice | null> {
  return reader.findFirst('invoice', {
    childId,
    where: `${IS_ISSUED} AND data ->> 'periodEnd' >= ? AND data ->> 'periodStart' <= ?`,
    parameters: [date, date],
    index: 'issued_invoices_by_period',
  });
}

/**
 * Drafts every child's invoice for chosenPeriod, or for the suggested month. A saved draft that ends with the period
 * keeps its start and edits, and startsByChildId moves the start of any child's invoice.
 */
export async function loadBillingRun(
  reader: RecordReader,
  chosenPeriod: DateRange | null,
  startsByChildId: Record<Id, LocalDate>,
  today: LocalDate,
): Promise<BillingRun> {
  const hasContracts = (await listContracts(reader)).some((contract) => runsOnOrAfter(contract, today));
  const period = chosenPeriod ?? suggestRunMonth(today, hasContracts);
  const items: RunItem[] = [];
  for (const { child, contract } of await listBillableChildren(reader, null, today)) {
    const savedDraft = (await listChildDrafts(reader, child.id)).find(({ periodEnd }) => periodEnd === period.end);
    const start = startsByChildId[child.id] ?? savedDraft?.periodStart ?? period.start;
    const records = await getBillingRecords(reader, child.id, today, { start, end: period.end });
    const issuedInvoice = await findIssuedInvoice(reader, child.id, period.end);
    items.push(buildRunItem({ child, contract, records, savedDraft, issuedInvoice }));
  }
  return { period, items: items.filter(({ child, state }) => !child.archived || state !== 'empty') };
}
