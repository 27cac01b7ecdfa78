import { getTotalPence } from '@/domain/invoice/invoiceLines';
import { isInRange, type DateRange } from '@/domain/time/localDate';
import type { Attendance, BilledAttendance, Id, Invoice, InvoiceLine } from '@/types/api';
import { buildAttendanceLines, isBillable, isSameAttendance } from './attendanceLines';

/** What the childminder added to or removed from the computed lines. It survives every rebuild of a draft. */
export interface DraftEdits {
  manualLines: InvoiceLine[];
  /** A waiver lapses when the times of its record change. */
  waivedLateFees: BilledAttendance[];
}

export const NO_EDITS: DraftEdits = { manualLines: [], waivedLateFees: [] };

export interface DraftInput {
  childId: Id;
  period: DateRange;
  /** Records that are open, stamped, outside period or of another child are ignored. */
  attendance: readonly Attendance[];
  edits?: DraftEdits;
}

export type DraftFields = Pick<Invoice, 'childId' | 'periodStart' | 'periodEnd' | 'lines' | 'totalPence'>;

export interface Draft {
  fields: DraftFields;
  /** The late fee lines that edits removed. */
  waivedLines: InvoiceLine[];
}

function isWaived({ category, attendance }: InvoiceLine, { waivedLateFees }: DraftEdits): boolean {
  return category === 'lateFee' && waivedLateFees.some((waiver) => isSameAttendance(waiver, attendance));
}

/** Prices one child's period. Every draft is built here. */
export function buildDraft({ childId, period, attendance, edits = NO_EDITS }: DraftInput): Draft {
  const computedLines = attendance
    .filter(isBillable)
    .filter((record) => record.childId === childId && isInRange(record.date, period))
    .sort((first, second) => Date.parse(first.checkIn) - Date.parse(second.checkIn))
    .flatMap(buildAttendanceLines);
  const lines = [...computedLines.filter((line) => !isWaived(line, edits)), ...edits.manualLines];

  return {
    fields: { childId, periodStart: period.start, periodEnd: period.end, lines, totalPence: getTotalPence(lines) },
    waivedLines: computedLines.filter((line) => isWaived(line, edits)),
  };
}

/** Recovers the edits from the lines of a saved draft. A record that was billed without a late fee counts as waived. */
export function getDraftEdits(lines: readonly InvoiceLine[]): DraftEdits {
  const chargedIds = new Set(lines.filter((line) => line.category === 'lateFee').map((line) => line.attendance?.id));
  return {
    manualLines: lines.filter((line) => line.source === 'manual'),
    waivedLateFees: lines.flatMap(({ attendance }) =>
      attendance && !chargedIds.has(attendance.id) ? [attendance] : [],
    ),
  };
}
