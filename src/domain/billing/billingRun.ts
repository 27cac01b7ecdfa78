import { runsOnOrAfter } from '@/domain/contract/contractDates';
import { getDraftError } from '@/domain/invoice/draftValidation';
import { findLatestContract } from '@/domain/schedule/scheduledDay';
import { formatCount } from '@/domain/text/formatText';
import { addDays, getMonthRange, getWeekRange, type DateRange } from '@/domain/time/localDate';
import type { Child, Contract, Id, Invoice, LocalDate } from '@/types/api';
import { buildDraftFromRecords, type BillingRecords } from './billingRecords';
import { getDraftEdits, type DraftFields } from './buildDraft';
import { getDraftWarnings, type DraftWarnings } from './draftWarnings';

/** From this day of a month, the run is for the next one. */
const MONTH_END_DAY = 20;

export type BillingCycle = 'month' | 'week';

export interface RunSource {
  child: Child;
  contract: Contract | undefined;
  records: BillingRecords;
  /** The draft whose period and edits the run keeps. */
  savedDraft: Invoice | undefined;
  /** A sent or paid invoice whose period includes the run's last day. */
  issuedInvoice: Invoice | null;
}

export interface RunWarning {
  message: string;
  /** True if the invoice may be wrong, so that it is sent only when the childminder selects it. */
  needsReview: boolean;
  /** True if the cause is corrected in the child's attendance. */
  isAboutAttendance?: boolean;
}

/** One child in a run. */
export interface RunItem extends Pick<RunSource, 'child' | 'savedDraft' | 'issuedInvoice'> {
  state: 'ready' | 'billed' | 'empty';
  fields: DraftFields;
  warnings: RunWarning[];
  /** The first date of any unbilled care before the period. */
  earliestUnbilledDate: LocalDate | undefined;
}

export function getCycleRange(cycle: BillingCycle, date: LocalDate): DateRange {
  return cycle === 'month' ? getMonthRange(date) : getWeekRange(date);
}

/** Contracts are billed a month ahead of attendance, which is billed in arrears. */
export function suggestRunMonth(today: LocalDate, hasContracts: boolean): DateRange {
  const month = getMonthRange(today);
  const isMonthEnd = Number(today.slice(8)) >= MONTH_END_DAY;
  if (hasContracts) {
    return isMonthEnd ? getMonthRange(addDays(month.end, 1)) : month;
  }
  return isMonthEnd ? month : getMonthRange(addDays(month.start, -1));
}

/**
 * Returns false if the child is billed from the register throughout period. A leaver counts as billed in advance,
 * because the invoice that credits the unused dates must end after them.
 */
export function isBilledInAdvance(contracts: readonly Contract[], childId: Id, period: DateRange): boolean {
  const contract = findLatestContract(contracts, childId, period.end);
  return contract !== undefined && (runsOnOrAfter(contract, period.start) || !contract.keepsAttending);
}

function listWarnings(
  { child, contract, records }: RunSource,
  fields: DraftFields,
  draftWarnings: DraftWarnings,
): RunWarning[] {
  const { openAttendance, openContractAttendance, refusedAttendance, overlappingDraft } = draftWarnings;
  const openVisitCount = openAttendance.length + openContractAttendance.length;
  const draftError = getDraftError(fields);
  const hasLines = fields.lines.length > 0;
  const isArchivedUnderContract =
    child.archived && contract !== undefined && runsOnOrAfter(contract, addDays(fields.periodEnd, 1));
  const warnings: (RunWarning | false)[] = [
    draftError !== null && { message: draftError, needsReview: true },
    (refusedAttendance.length > 0 || records.hasRefusedScheduleChange) && {
      message: 'A change wasn’t saved, so this may be wrong',
      needsReview: true,
    },
    isArchivedUnderContract && { message: 'Archived, but the contract hasn’t ended', needsReview: true },
    records.lacksTermDates && { message: 'Term dates are missing, so days are priced as holidays', needsReview: true },
    overlappingDraft !== undefined && {
      message: `Another draft has some of these days. Your changes to ${overlappingDraft.number ?? 'it'} aren’t included`,
      needsReview: overlappingDraft.lines.some(({ source }) => source === 'manual'),
    },
    openVisitCount > 0 && {
      message: `${formatCount(openVisitCount, 'visit')} with no check-out yet`,
      needsReview: false,
      isAboutAttendance: true,
    },
    hasLines &&
      records.recipients.length === 0 && { message: 'Nobody to email: share the PDF yourself', needsReview: false },
  ];
  return warnings.filter((warning) => warning !== false);
}

function getState({ issuedInvoice, savedDraft }: RunSource, { lines, calendar }: DraftFields): RunItem['state'] {
  // Adjustments alone wait for the next period, so that repeating a run sends nothing.
  const hasNewCare = calendar.length > 0 || lines.some(({ source }) => source === 'attendance');
  if (issuedInvoice && !hasNewCare && !(savedDraft && lines.length > 0)) {
    return 'billed';
  }
  return lines.length > 0 ? 'ready' : 'empty';
}

export function buildRunItem(source: RunSource): RunItem {
  const { child, records, savedDraft, issuedInvoice } = source;
  const { fields, earlierDates } = buildDraftFromRecords(child.id, records, getDraftEdits(savedDraft?.lines ?? []));
  const draftWarnings = getDraftWarnings({ ...fields, id: savedDraft?.id ?? null }, records);
  const state = getState(source, fields);
  return {
    child,
    savedDraft,
    issuedInvoice,
    fields,
    state,
    warnings: state === 'billed' ? [] : listWarnings(source, fields, draftWarnings),
    earliestUnbilledDate: [...earlierDates, ...draftWarnings.earlierAttendance.map(({ date }) => date)].sort()[0],
  };
}
