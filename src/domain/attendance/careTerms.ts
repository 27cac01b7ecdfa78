import { getScheduledDay, type Schedule } from '@/domain/schedule/scheduledDay';
import type { Attendance, Child, LocalDate, Setting } from '@/types/api';

/** The terms of one child on one date. A record keeps a copy, so that later changes leave past days alone. */
export type CareTerms = Pick<Attendance, 'bookings' | 'ratePence' | 'lateFeePence'>;

/** The records that decide a child's terms. */
export interface CareTermsSource {
  child: Pick<Child, 'id' | 'bookings' | 'ratePenceOverride'>;
  setting: Pick<Setting, 'defaultRatePence' | 'lateFeePence'>;
  schedule: Schedule;
}

/** Returns the bookings, hourly rate and late fee that apply on date. A ratePenceOverride of 0 means free. */
export function getCareTerms({ child, setting, schedule }: CareTermsSource, date: LocalDate): CareTerms {
  const { bookings, contract } = getScheduledDay(schedule, child, date);
  return {
    bookings,
    ratePence: contract?.ratePence ?? child.ratePenceOverride ?? setting.defaultRatePence,
    lateFeePence: setting.lateFeePence,
  };
}
