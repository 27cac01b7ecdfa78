import { z } from 'zod';
import { toLocalDate, toLocalTime, toTimestamp, type Instant } from '@/domain/time/londonTime';
import { allowBlank, dateSchema, shortTextSchema, timeSchema } from '@/domain/validation/fieldSchemas';
import type { Attendance, LocalDate, LocalTime, Timestamp } from '@/types/api';
import { findCurrentBooking, isMissingCheckOut } from './attendanceStatus';

/** Keeps stored if it shows date and time, because a time in the repeated autumn hour names two instants. */
function resolveTimestamp(date: LocalDate, time: LocalTime, stored: Timestamp | null | undefined): Timestamp {
  return stored && toLocalDate(stored) === date && toLocalTime(stored) === time ? stored : toTimestamp(date, time);
}

export function createVisitFormSchema(today: LocalDate, record?: Attendance) {
  return z
    .object({
      date: dateSchema,
      checkIn: timeSchema,
      checkOut: allowBlank(timeSchema),
      isOvernight: z.boolean(),
      /** Read only if isOvernight. */
      checkOutDate: z.string(),
      collectedBy: shortTextSchema,
    })
    .refine(({ date }) => date <= today, { path: ['date'], message: 'Choose today or an earlier day.' })
    .refine(({ date, checkOut }) => checkOut !== null || date >= today, {
      path: ['checkOut'],
      message: 'Enter the time they left.',
    })
    .refine(({ isOvernight, checkOutDate }) => !isOvernight || dateSchema.safeParse(checkOutDate).success, {
      path: ['checkOutDate'],
      message: 'Enter the date they left.',
    })
    .transform(({ date, checkIn, checkOut, isOvernight, checkOutDate, collectedBy }) => ({
      checkIn: resolveTimestamp(date, checkIn, record?.checkIn),
      checkOut: checkOut && resolveTimestamp(isOvernight ? checkOutDate : date, checkOut, record?.checkOut),
      collectedBy,
    }));
}

type VisitFormValues = z.input<ReturnType<typeof createVisitFormSchema>>;

/** A new visit starts at now. A missing check-out starts at the record's own date and booked end. */
export function buildVisitFormValues(now: Instant, record?: Attendance): VisitFormValues {
  const checkIn = record?.checkIn ?? now;
  const date = toLocalDate(checkIn);
  const checkOutDate = record?.checkOut ? toLocalDate(record.checkOut) : date;
  const bookedEnd = record && isMissingCheckOut(record, toLocalDate(now)) ? findCurrentBooking(record)?.end : undefined;
  return {
    date,
    checkIn: toLocalTime(checkIn),
    checkOut: record?.checkOut ? toLocalTime(record.checkOut) : (bookedEnd ?? ''),
    isOvernight: checkOutDate !== date,
    checkOutDate,
    collectedBy: record?.collectedBy ?? '',
  };
}
