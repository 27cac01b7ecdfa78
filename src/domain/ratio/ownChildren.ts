import { z } from 'zod';
import { formatBookedDays, listBookedTimes, sortBookings } from '@/domain/child/bookings';
import { bookingsSchema } from '@/domain/child/childForm';
import { allowBlank, createNameSchema, dateSchema } from '@/domain/validation/fieldSchemas';
import type { LocalDate, OwnChild, TimeRange } from '@/types/api';
import { validateSchoolStartDate } from './schoolStartDate';

export const WHOLE_DAY: TimeRange = { start: '00:00', end: '24:00' };

/** Returns when ownChild is in the childminder's care on date. */
export function listOwnChildTimes(ownChild: OwnChild, date: LocalDate, isTermTime: boolean): TimeRange[] {
  if (date < ownChild.dob) {
    return [];
  }
  const isPresentAllDay = ownChild.isAlwaysPresent || (ownChild.isPresentInHolidays && !isTermTime);
  return isPresentAllDay ? [WHOLE_DAY] : listBookedTimes(ownChild.bookings, date);
}

/** Returns "Always with you", "Mon–Fri and school holidays" or "School holidays". */
export function formatOwnChildPresence({ isAlwaysPresent, bookings, isPresentInHolidays }: OwnChild): string {
  if (isAlwaysPresent) {
    return 'Always with you';
  }
  if (bookings.length === 0) {
    return isPresentInHolidays ? 'School holidays' : 'Not with you while you work';
  }
  return formatBookedDays(bookings) + (isPresentInHolidays ? ' and school holidays' : '');
}

export const ownChildSchema = z
  .object({
    firstName: createNameSchema('Enter their first name.'),
    dob: dateSchema,
    schoolStartDate: allowBlank(dateSchema),
    isAlwaysPresent: z.boolean(),
    bookings: bookingsSchema,
    isPresentInHolidays: z.boolean(),
  })
  .superRefine(validateSchoolStartDate);

export function buildOwnChildValues(ownChild?: OwnChild): z.input<typeof ownChildSchema> {
  return {
    firstName: ownChild?.firstName ?? '',
    dob: ownChild?.dob ?? '',
    schoolStartDate: ownChild?.schoolStartDate ?? '',
    isAlwaysPresent: ownChild?.isAlwaysPresent ?? true,
    bookings: sortBookings(ownChild?.bookings ?? []),
    isPresentInHolidays: ownChild?.isPresentInHolidays ?? false,
  };
}
