import { formatBookedDays } from '@/domain/child/bookings';
import type { ChildFormOutput } from '@/domain/child/childForm';
import { groupBy } from '@/domain/groupBy';
import { formatPence } from '@/domain/money/pence';
import { formatDate, formatTimeRange } from '@/domain/time/formatDate';

/** Returns lines that show how a row was read, so that a misread date or time is seen before it is saved. */
export function describeChild({ dob, bookings, family, photoConsent, ratePenceOverride }: ChildFormOutput): string[] {
  const sessions = [...groupBy(bookings, formatTimeRange)].map(
    ([times, group]) => `${formatBookedDays(group)} ${times}`,
  );
  const details = [
    `Born ${formatDate(dob, 'year')}`,
    sessions.join('; ') || formatBookedDays(bookings),
    ratePenceOverride !== null && `${formatPence(ratePenceOverride)} an hour`,
    photoConsent && 'Photos allowed',
  ];
  return [details.filter(Boolean).join(' · '), family.map(({ name, email }) => `${name} (${email})`).join(', ')];
}
