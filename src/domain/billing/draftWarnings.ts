import { isInRange } from '@/domain/time/localDate';
import type { Attendance, Id, Invoice } from '@/types/api';

/** A child's records that are on no sent invoice. Each list of attendance is in date order. */
export interface UnbilledRecords {
  /** Checked out, and without a change that the server refused. */
  billableAttendance: Attendance[];
  openAttendance: Attendance[];
  /** Under a contract, and still open from before today. */
  openContractAttendance: Attendance[];
  refusedAttendance: Attendance[];
  drafts: Invoice[];
}

export interface DraftWarnings {
  /** In the period, and not billed. */
  openAttendance: Attendance[];
  refusedAttendance: Attendance[];
  /** In or before the period, because the invoice bills the extra hours of earlier dates too. */
  openContractAttendance: Attendance[];
  /** Billable, and before the period. */
  earlierAttendance: Attendance[];
  /** Another draft that bills one of the same records or dates. */
  overlappingDraft: Invoice | undefined;
}

/** draft.id is null until the draft is saved. */
export function getDraftWarnings(
  draft: Pick<Invoice, 'periodStart' | 'periodEnd' | 'lines' | 'entries'> & { id: Id | null },
  records: UnbilledRecords,
): DraftWarnings {
  const isInPeriod = ({ date }: Attendance) => isInRange(date, { start: draft.periodStart, end: draft.periodEnd });
  const billedIds = new Set(draft.lines.map((line) => line.attendance?.id));
  const billedDates = new Set(draft.entries?.map((entry) => entry.date));
  const overlapsDraft = ({ lines, entries = [] }: Invoice) =>
    lines.some(({ attendance }) => attendance && billedIds.has(attendance.id)) ||
    entries.some(({ date }) => billedDates.has(date));
  return {
    openAttendance: records.openAttendance.filter(isInPeriod),
    refusedAttendance: records.refusedAttendance.filter(isInPeriod),
    openContractAttendance: records.openContractAttendance.filter(({ date }) => date <= draft.periodEnd),
    earlierAttendance: records.billableAttendance.filter(({ date }) => date < draft.periodStart),
    overlappingDraft: records.drafts.find((other) => other.id !== draft.id && overlapsDraft(other)),
  };
}
