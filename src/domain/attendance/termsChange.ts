import type { Attendance, Child, Id, Setting } from '@/types/api';
import type { CareTerms, CareTermsSource } from './careTerms';

export type TermName = keyof CareTerms;

/** A saved change to one child's terms or, without childId, to the setting's. */
export interface TermsChange {
  childId?: Id;
  termNames: TermName[];
}

function pickChangedNames(isChangedByName: Partial<Record<TermName, boolean>>): TermName[] {
  return (Object.keys(isChangedByName) as TermName[]).filter((name) => isChangedByName[name]);
}

function areEqual(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function getSettingTermsChange(
  previous: Pick<Setting, 'defaultRatePence' | 'lateFeePence'>,
  current: Pick<Setting, 'defaultRatePence' | 'lateFeePence'>,
): TermsChange {
  return {
    termNames: pickChangedNames({
      ratePence: previous.defaultRatePence !== current.defaultRatePence,
      lateFeePence: previous.lateFeePence !== current.lateFeePence,
    }),
  };
}

function listBookingKeys({ bookings }: CareTermsSource['child']): string[] {
  return bookings.map(({ weekday, start, end }) => `${weekday} ${start} ${end}`).sort();
}

export function getChildTermsChange(previous: Child, current: Child): TermsChange {
  return {
    childId: current.id,
    termNames: pickChangedNames({
      ratePence: previous.ratePenceOverride !== current.ratePenceOverride,
      bookings: !areEqual(listBookingKeys(previous), listBookingKeys(current)),
    }),
  };
}

function toComparable({ bookings, ratePence, lateFeePence }: CareTerms): Record<TermName, unknown> {
  return { bookings: bookings.map(({ start, end }) => [start, end]), ratePence, lateFeePence };
}

/** Returns those of the changed terms in which record differs. The setting's rate never replaces a child's own. */
export function pickOutdatedTerms(
  change: TermsChange,
  child: Child,
  record: Attendance,
  currentTerms: CareTerms,
): Partial<CareTerms> {
  const keepsOwnRate = change.childId === undefined && child.ratePenceOverride !== null;
  return Object.fromEntries(
    change.termNames
      .filter((name) => !(name === 'ratePence' && keepsOwnRate))
      .filter((name) => !areEqual(toComparable(record)[name], toComparable(currentTerms)[name]))
      .map((name) => [name, currentTerms[name]]),
  );
}
