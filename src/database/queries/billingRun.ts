import { buildRunItem, isBilledInAdvance, suggestRunMonth, type RunItem } from '@/domain/billing/billingRun';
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
  /** The period of the children who are billed from the register. It precedes period in a run that bills in advance. */
  registerPeriod: DateRange;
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
  const contracts = await listContracts(reader);
  const hasContracts = contracts.some((contract) => runsOnOrAfter(contract, today));
  const suggestedPeriod = suggestRunMonth(today, hasContracts);
  const period = chosenPeriod ?? suggestedPeriod;
  const isSuggested = period.start === suggestedPeriod.start && period.end === suggestedPeriod.end;
  const registerPeriod = isSuggested ? suggestRunMonth(today, false) : period;
  const items: RunItem[] = [];
  for (const { child, contract } of await listBillableChildren(reader, null, today)) {
    const isInAdvance = contract !== undefined && isBilledInAdvance(contracts, child.id, period);
    const { start: defaultStart, end } = isInAdvance ? period : registerPeriod;
    const savedDraft = (await listChildDrafts(reader, child.id)).find(({ periodEnd }) => periodEnd === end);
    const start = startsByChildId[child.id] ?? savedDraft?.periodStart ?? defaultStart;
    const records = await getBillingRecords(reader, child.id, today, { start, end });
    const issuedInvoice = await findIssuedInvoice(reader, child.id, end);
    items.push(buildRunItem({ child, contract, records, savedDraft, issuedInvoice }));
  }
  return { period, registerPeriod, items: items.filter(({ child, state }) => !child.archived || state !== 'empty') };
}
