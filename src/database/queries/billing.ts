import { isBillable } from '@/domain/billing/attendanceLines';
import type { UnbilledRecords } from '@/domain/billing/draftWarnings';
import { suggestPeriod } from '@/domain/billing/suggestPeriod';
import type { DateRange } from '@/domain/time/localDate';
import type { Attendance, Child, Guardian, Id, LocalDate } from '@/types/api';
import { getOutboxSummary } from '../outbox/outboxSummary';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { listAllChildren, listFamilyMembers } from './children';
import { findLatestIssuedInvoice, listChildDrafts } from './invoices';

const UNBILLED_FILTER: RecordFilter = { where: `data ->> 'invoiceId' IS NULL`, index: 'unbilled_attendance' };

export interface BillableChild {
  child: Child;
  unbilledCount: number;
}

/** Everything that a child's next invoice depends on. */
export interface BillingRecords extends UnbilledRecords {
  recipients: Guardian[];
  suggestedPeriod: DateRange;
}

/** Returns the active children, and the archived ones that have unbilled attendance or are requiredChildId. */
export async function listBillableChildren(reader: RecordReader, requiredChildId: Id | null): Promise<BillableChild[]> {
  const rows = await reader.selectColumns<{ childId: Id; unbilledCount: number }>(
    'attendance',
    `child_id AS childId, count(data ->> 'checkOut') AS unbilledCount`,
    UNBILLED_FILTER,
    'GROUP BY child_id',
  );
  const countsByChildId = new Map(rows.map((row) => [row.childId, row.unbilledCount]));
  const children = await listAllChildren(reader);
  return children
    .map((child) => ({ child, unbilledCount: countsByChildId.get(child.id) ?? 0 }))
    .filter(({ child, unbilledCount }) => !child.archived || unbilledCount > 0 || child.id === requiredChildId);
}

export async function listInvoiceRecipients(reader: RecordReader, childId: Id): Promise<Guardian[]> {
  const familyMembers = await listFamilyMembers(reader, childId);
  return familyMembers.filter(({ link }) => link.receivesInvoices).map(({ guardian }) => guardian);
}

export async function getBillingRecords(reader: RecordReader, childId: Id, today: LocalDate): Promise<BillingRecords> {
  const { recordStates } = await getOutboxSummary(reader);
  const isRefused = (record: Attendance) => recordStates.get(record.id) === 'refused';
  const unbilledAttendance = await reader.list('attendance', { ...UNBILLED_FILTER, childId, orderBy: 'date' });
  const acceptedAttendance = unbilledAttendance.filter((record) => !isRefused(record));
  const billableAttendance = acceptedAttendance.filter(isBillable);
  const lastInvoice = await findLatestIssuedInvoice(reader, childId);
  const lastPeriod = lastInvoice && { start: lastInvoice.periodStart, end: lastInvoice.periodEnd };

  return {
    billableAttendance,
    openAttendance: acceptedAttendance.filter((record) => record.checkOut === null),
    refusedAttendance: unbilledAttendance.filter(isRefused),
    drafts: await listChildDrafts(reader, childId),
    recipients: await listInvoiceRecipients(reader, childId),
    suggestedPeriod: suggestPeriod({ firstUnbilledDate: billableAttendance[0]?.date ?? null, lastPeriod }, today),
  };
}
