import { buildContractAccount, type ContractAccount } from '@/domain/billing/contractBill';
import { NO_CONTRACT_ACCOUNT } from '@/domain/billing/buildDraft';
import { dependsOnTerms } from '@/domain/billing/contractEstimates';
import { getAdjustmentLimit, getLedgerRange } from '@/domain/billing/ledger';
import { getScheduleRange, type PricedVisit } from '@/domain/billing/priceDays';
import { getTermSearchRange, lacksTermDates } from '@/domain/billing/termCoverage';
import { findCoveredRange } from '@/domain/contract/contractDates';
import type { DateRange } from '@/domain/time/localDate';
import type { Contract, Id, Invoice, LocalDate } from '@/types/api';
import { REJECTION_TOPIC } from '../outbox/outboxEntries';
import type { ListOptions, RecordReader } from '../RecordReader';
import { HAS_ENTRIES, IS_ISSUED } from '../schema/contractIndexes';
import { loadSchedule } from './schedule';

const VISIT_COLUMNS = `date, data ->> 'checkIn' AS checkIn, data ->> 'checkOut' AS checkOut, data ->> 'lateFeePence' AS lateFeePence`;

/** Returns the contracts of every child, or of childId, earliest first and without those that the server rejected. */
export function listContracts(reader: RecordReader, childId?: Id): Promise<Contract[]> {
  return reader.list('contract', { childId, excludeRejected: true, orderBy: `data ->> 'startsOn'` });
}

function getContractInvoiceOptions(childId: Id, minPeriodEnd: LocalDate = ''): ListOptions {
  return {
    childId,
    where: `${IS_ISSUED} AND ${HAS_ENTRIES} AND data ->> 'periodEnd' >= ?`,
    parameters: [minPeriodEnd],
    index: 'contract_invoices_by_period',
    orderBy: `data ->> 'periodEnd' DESC`,
  };
}

/** Returns the sent or paid invoice with entries whose period ends last. */
export function findLatestContractInvoice(reader: RecordReader, childId: Id): Promise<Invoice | null> {
  return reader.findFirst('invoice', getContractInvoiceOptions(childId));
}

/** Loads and prices what an invoice for period needs of the child's contracts, past and present. */
export async function loadContractAccount(
  reader: RecordReader,
  childId: Id,
  period: DateRange,
): Promise<ContractAccount> {
  const contracts = await listContracts(reader, childId);
  const latestInvoice = await findLatestContractInvoice(reader, childId);
  if (contracts.length === 0 && !latestInvoice) {
    return NO_CONTRACT_ACCOUNT;
  }
  const range = getLedgerRange(period, contracts, latestInvoice);
  const schedule = { ...(await loadSchedule(reader, getScheduleRange(range), childId)), contracts };
  const visitFilter = { childId, fromDate: range.start, toDate: range.end, excludeRejected: true };
  const visits = await reader.selectColumns<PricedVisit>('attendance', VISIT_COLUMNS, visitFilter);
  const invoices = await reader.list('invoice', getContractInvoiceOptions(childId, range.start));
  return buildContractAccount({ childId, schedule, visits }, invoices, range);
}

/** Returns true if the server refused a change to a record that prices the child's contract. */
export async function hasRefusedScheduleChange(reader: RecordReader, childId: Id): Promise<boolean> {
  const rows = await reader.select(
    [REJECTION_TOPIC],
    `SELECT 1 FROM outbox CROSS JOIN records ON records.entity = outbox.entity AND records.id = outbox.record_id
     WHERE outbox.state = 'rejected' AND outbox.entity IN ('contract', 'term', 'closure', 'absence', 'extraBooking')
       AND coalesce(records.child_id = ?, true) LIMIT 1`,
    [childId],
  );
  return rows.length > 0;
}

/** Returns true if one of contracts is priced by term dates that are missing for some of its dates in period. */
export async function needsTermDates(
  reader: RecordReader,
  contracts: readonly Contract[],
  period: DateRange,
): Promise<boolean> {
  for (const contract of contracts.filter(dependsOnTerms)) {
    const range = findCoveredRange(contract, period);
    if (range && lacksTermDates(await loadSchedule(reader, getTermSearchRange(range), contract.childId), range)) {
      return true;
    }
  }
  return false;
}

async function findChildAdjustmentLimit(
  reader: RecordReader,
  childId: Id,
  range: DateRange,
): Promise<LocalDate | null> {
  const latestInvoice = await findLatestContractInvoice(reader, childId);
  const limitDate = latestInvoice && getAdjustmentLimit(await listContracts(reader, childId), latestInvoice);
  if (limitDate === null || limitDate <= range.start) {
    return null;
  }
  const firstInvoice = await reader.findFirst('invoice', {
    ...getContractInvoiceOptions(childId, range.start),
    orderBy: `data ->> 'periodEnd'`,
  });
  return firstInvoice && firstInvoice.periodStart <= range.end && firstInvoice.periodStart < limitDate
    ? limitDate
    : null;
}

/**
 * Returns the first date that the next invoice adjusts, if range has an invoiced date before it, and otherwise null.
 * With a null childId, it returns the latest such date of any child.
 */
export async function findAdjustmentLimit(
  reader: RecordReader,
  childId: Id | null,
  range: DateRange | null,
): Promise<LocalDate | null> {
  if (range === null) {
    return null;
  }
  const childIds = childId === null ? (await listContracts(reader)).map((contract) => contract.childId) : [childId];
  const limitDates: LocalDate[] = [];
  for (const id of new Set(childIds)) {
    const limitDate = await findChildAdjustmentLimit(reader, id, range);
    if (limitDate !== null) {
      limitDates.push(limitDate);
    }
  }
  return limitDates.sort().pop() ?? null;
}
