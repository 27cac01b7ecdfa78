import { isInRange } from '@/domain/time/localDate';
import type { Attendance, Id, Invoice } from '@/types/api';
import type { DraftFields } from './buildDraft';

/** A child's records that are on no sent invoice. Each list of attendance is in date order. */
export interface UnbilledRecords {
  /** Checked out, and without a change that the server refused. */
  billableAttendance: Attendance[];
  openAttendance: Attendance[];
  refusedAttendance: Attendance[];
  drafts: Invoice[];
}

export interface DraftWarnings {
  /** In the period, and not billed. */
  openAttendance: Attendance[];
  refusedAttendance: Attendance[];
  /** Billable, and before the period. */
  earlierAttendance: Attendance[];
  /** Another draft that bills one of the same records. */
  overlappingDraft: Invoice | undefined;
}

/** draft.id is null until the draft is saved. */
export function getDraftWarnings(draft: DraftFields & { id: Id | null }, records: UnbilledRecords): DraftWarnings {
  const isInPeriod = ({ date }: Attendance) => isInRange(date, { start: draft.periodStart, end: draft.periodEnd });
  const billedIds = new Set(draft.lines.map((line) => line.attendance?.id));
  return {
    openAttendance: records.openAttendance.filter(isInPeriod),
    refusedAttendance: records.refusedAttendance.filter(isInPeriod),
    earlierAttendance: records.billableAttendance.filter(({ date }) => date < draft.periodStart),
    overlappingDraft: records.drafts.find(
      ({ id, lines }) => id !== draft.id && lines.some(({ attendance }) => attendance && billedIds.has(attendance.id)),
    ),
  };
}
