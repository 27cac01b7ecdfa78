import { listBookedTimes } from '@/domain/child/bookings';
import type { Attendance, Child, LocalDate, Setting } from '@/types/api';

/** The terms of one child on one date. A record keeps a copy, so that later changes leave past days alone. */
export type CareTerms = Pick<Attendance, 'bookings' | 'ratePence' | 'lateFeePence'>;

/** The records that decide a child's terms. */
export interface CareTermsSource {
  child: Pick<Child, 'bookings' | 'ratePenceOverride'>;
  setting: Pick<Setting, 'defaultRatePence' | 'lateFeePence'>;
}

/** Returns the bookings, hourly rate and late fee that apply on date. A ratePenceOverride of 0 means free. */
export function getCareTerms({ child, setting }: CareTermsSource, date: LocalDate): CareTerms {
  return {
    bookings: listBookedTimes(child.bookings, date),
    ratePence: child.ratePenceOverride ?? setting.defaultRatePence,
    lateFeePence: setting.lateFeePence,
  };
}
