import { getTotalPence } from '@/domain/invoice/invoiceLines';
import { isInRange, type DateRange } from '@/domain/time/localDate';
import type { Attendance, BilledAttendance, Id, Invoice, InvoiceLine, LocalDate } from '@/types/api';
import { buildAttendanceLines, isBillable, isSameAttendance } from './attendanceLines';
import { buildCreditLine } from './balanceLines';
import { toEntry, type ChargedLine } from './charges';
import { buildContractBill, type ContractAccount } from './contractBill';
import { buildLedger } from './ledger';

/** What the childminder added to or removed from the computed lines. It survives every rebuild of a draft. */
export interface DraftEdits {
  manualLines: InvoiceLine[];
  /** A waiver lapses when the times of its record change. */
  waivedLateFees: BilledAttendance[];
  /** The dates under a contract whose late fees are billed at no charge. */
  waivedLateFeeDates?: LocalDate[];
}

export const NO_EDITS: DraftEdits = { manualLines: [], waivedLateFees: [] };

export const NO_CONTRACT_ACCOUNT: ContractAccount = { days: [], ledger: buildLedger([]), isLeaver: false };

interface DraftInput {
  childId: Id;
  period: DateRange;
  /** Records that are open, stamped, under a contract, outside period or of another child are ignored. */
  attendance: readonly Attendance[];
  contractAccount?: ContractAccount;
  edits?: DraftEdits;
}

export type DraftFields = Required<
  Pick<Invoice, 'childId' | 'periodStart' | 'periodEnd' | 'lines' | 'totalPence' | 'entries' | 'calendar'>
>;

export interface Draft {
  fields: DraftFields;
  /** The late fee lines that edits removed, or reduced to no charge. */
  waivedLines: InvoiceLine[];
  /** Dates under a contract, before the period, that no invoice has billed. */
  earlierDates: LocalDate[];
}

function isWaived({ category, attendance }: InvoiceLine, { waivedLateFees }: DraftEdits): boolean {
  return category === 'lateFee' && waivedLateFees.some((waiver) => isSameAttendance(waiver, attendance));
}

function isWaivedContractFee({ category, source, unitPence }: InvoiceLine): boolean {
  return category === 'lateFee' && source === 'contract' && unitPence === 0;
}

function listLines(chargedLines: readonly ChargedLine[]): InvoiceLine[] {
  return chargedLines.map(({ line }) => line);
}

function listRegisterLines({ childId, period, attendance }: DraftInput, { days }: ContractAccount): InvoiceLine[] {
  const contractDates = new Set(days.filter((day) => day.contract).map(({ date }) => date));
  return attendance
    .filter(isBillable)
    .filter((record) => record.childId === childId && isInRange(record.date, period) && !contractDates.has(record.date))
    .sort((first, second) => Date.parse(first.checkIn) - Date.parse(second.checkIn))
    .flatMap(buildAttendanceLines);
}

/** Prices one child's period. Every draft is built here. */
export function buildDraft(input: DraftInput): Draft {
  const { childId, period, contractAccount = NO_CONTRACT_ACCOUNT, edits = NO_EDITS } = input;
  const { isLeaver, ledger } = contractAccount;
  const allRegisterLines = listRegisterLines(input, contractAccount);
  const registerLines = allRegisterLines.filter((line) => !isWaived(line, edits));
  const bill = buildContractBill(contractAccount, period, edits.waivedLateFeeDates ?? []);

  // A credit with nothing to set it against stays where it is.
  const hasOtherLines =
    registerLines.length + edits.manualLines.length > 0 ||
    bill.chargedLines.some(({ line }) => line.category !== 'credit');
  const contractLines = hasOtherLines || isLeaver ? bill.chargedLines : [];
  const computedLines = [...registerLines, ...listLines(contractLines)];

  // Only a computed credit is carried. Manual deductions beyond the total remain an error.
  const creditPence = -(getTotalPence(computedLines) + Math.max(getTotalPence(edits.manualLines), 0));
  const creditLines = creditPence > 0 ? [buildCreditLine(creditPence, period.end, isLeaver)] : [];
  const lines = [...computedLines, ...edits.manualLines, ...listLines(creditLines)];

  return {
    fields: {
      childId,
      periodStart: period.start,
      periodEnd: period.end,
      lines,
      totalPence: getTotalPence(lines),
      entries: [...contractLines, ...creditLines].flatMap(({ charges }) =>
        charges.map((charge) => toEntry(charge, ledger.chargesByDate)),
      ),
      calendar: bill.calendar,
    },
    waivedLines: [...allRegisterLines.filter((line) => isWaived(line, edits)), ...lines.filter(isWaivedContractFee)],
    earlierDates: bill.earlierDates,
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
    waivedLateFeeDates: lines.filter(isWaivedContractFee).flatMap(({ date }) => date ?? []),
  };
}
