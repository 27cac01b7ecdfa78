import { isBillable } from '@/domain/billing/attendanceLines';
import type { BillingRecords } from '@/domain/billing/billingRecords';
import { ADJUSTMENT_MONTH_COUNT } from '@/domain/billing/ledger';
import { suggestContractPeriod, suggestPeriod } from '@/domain/billing/suggestPeriod';
import { listUncoveredRanges, runsOnOrAfter } from '@/domain/contract/contractDates';
import { findContract } from '@/domain/schedule/scheduledDay';
import { addMonths, type DateRange } from '@/domain/time/localDate';
import type { Attendance, Child, Contract, Guardian, Id, Invoice, LocalDate } from '@/types/api';
import { getOutboxSummary } from '../outbox/outboxSummary';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { listMissingCheckOuts } from './attendance';
import { listAllChildren, listFamilyMembers } from './children';
import {
  findLatestContractInvoice,
  hasRefusedScheduleChange,
  listContracts,
  loadContractAccount,
  needsTermDates,
} from './contracts';
import { findLatestIssuedInvoice, listChildDrafts } from './invoices';

export interface BillableChild {
  child: Child;
  unbilledCount: number;
  /** The child's last contract, while an invoice could still bill or adjust it. */
  contract: Contract | undefined;
}

/** Attendance under a contract is never stamped, so these filters skip it by date. */
function listUnbilledFilters(childId: Id, contracts: readonly Contract[]): RecordFilter[] {
  return listUncoveredRanges(contracts).map(({ start, end }) => ({
    childId,
    fromDate: start,
    toDate: end,
    where: `data ->> 'invoiceId' IS NULL`,
    index: 'unbilled_attendance',
  }));
}

async function listUnbilledAttendance(
  reader: RecordReader,
  childId: Id,
  contracts: readonly Contract[],
): Promise<Attendance[]> {
  const records: Attendance[] = [];
  for (const filter of listUnbilledFilters(childId, contracts)) {
    records.push(...(await reader.list('attendance', { ...filter, orderBy: 'date' })));
  }
  return records;
}

async function listOpenContractAttendance(
  reader: RecordReader,
  childId: Id,
  contracts: readonly Contract[],
  today: LocalDate,
): Promise<Attendance[]> {
  const records = await listMissingCheckOuts(reader, today);
  return records
    .filter((record) => record.childId === childId && findContract(contracts, childId, record.date))
    .reverse();
}

async function countBillableAttendance(
  reader: RecordReader,
  childId: Id,
  contracts: readonly Contract[],
): Promise<number> {
  let recordCount = 0;
  for (const filter of listUnbilledFilters(childId, contracts)) {
    recordCount += await reader.count('attendance', {
      ...filter,
      where: `${filter.where} AND data ->> 'checkOut' IS NOT NULL`,
    });
  }
  return recordCount;
}

/** Returns the active children, and the archived ones that may have something to bill or are requiredChildId. */
export async function listBillableChildren(
  reader: RecordReader,
  requiredChildId: Id | null,
  today: LocalDate,
): Promise<BillableChild[]> {
  const allContracts = await listContracts(reader);
  const earliestEnd = addMonths(today, -ADJUSTMENT_MONTH_COUNT);
  const billableChildren: BillableChild[] = [];
  for (const child of await listAllChildren(reader)) {
    const contracts = allContracts.filter(({ childId }) => childId === child.id);
    const contract = contracts.filter((candidate) => runsOnOrAfter(candidate, earliestEnd)).pop();
    const unbilledCount = await countBillableAttendance(reader, child.id, contracts);
    if (!child.archived || unbilledCount > 0 || contract || child.id === requiredChildId) {
      billableChildren.push({ child, unbilledCount, contract });
    }
  }
  return billableChildren;
}

export async function listInvoiceRecipients(reader: RecordReader, childId: Id): Promise<Guardian[]> {
  const familyMembers = await listFamilyMembers(reader, childId);
  return familyMembers.filter(({ link }) => link.receivesInvoices).map(({ guardian }) => guardian);
}

function findPeriod(invoice: Invoice | null): DateRange | null {
  return invoice && { start: invoice.periodStart, end: invoice.periodEnd };
}

async function loadSuggestedPeriod(
  reader: RecordReader,
  childId: Id,
  contracts: readonly Contract[],
  firstUnbilledDate: LocalDate | null,
  today: LocalDate,
): Promise<DateRange> {
  const [firstContract] = contracts;
  if (firstContract && (firstUnbilledDate === null || findContract(contracts, childId, today))) {
    return suggestContractPeriod(
      firstContract.startsOn,
      findPeriod(await findLatestContractInvoice(reader, childId)),
      today,
    );
  }
  return suggestPeriod(
    { firstUnbilledDate, lastPeriod: findPeriod(await findLatestIssuedInvoice(reader, childId)) },
    today,
  );
}

/** Without chosenPeriod, the records are those of the suggested period. */
export async function getBillingRecords(
  reader: RecordReader,
  childId: Id,
  today: LocalDate,
  chosenPeriod: DateRange | null = null,
): Promise<BillingRecords> {
  const { recordStates } = await getOutboxSummary(reader);
  const isRefused = (record: Attendance) => recordStates.get(record.id) === 'refused';
  const contracts = await listContracts(reader, childId);
  const unbilledAttendance = await listUnbilledAttendance(reader, childId, contracts);
  const billableAttendance = unbilledAttendance.filter((record) => !isRefused(record) && isBillable(record));
  const period =
    chosenPeriod ?? (await loadSuggestedPeriod(reader, childId, contracts, billableAttendance[0]?.date ?? null, today));

  return {
    period,
    billableAttendance,
    openAttendance: unbilledAttendance.filter((record) => !isRefused(record) && record.checkOut === null),
    openContractAttendance: await listOpenContractAttendance(reader, childId, contracts, today),
    refusedAttendance: unbilledAttendance.filter(isRefused),
    contractAccount: await loadContractAccount(reader, childId, period),
    hasRefusedScheduleChange: contracts.length > 0 && (await hasRefusedScheduleChange(reader, childId)),
    lacksTermDates: await needsTermDates(reader, contracts, period),
    drafts: await listChildDrafts(reader, childId),
    recipients: await listInvoiceRecipients(reader, childId),
  };
}
