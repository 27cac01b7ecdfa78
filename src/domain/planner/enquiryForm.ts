import { z } from 'zod';
import { bookingsSchema, getEarliestDob } from '@/domain/child/childForm';
import { divideRounded, multiplyPence, sumBy } from '@/domain/money/pence';
import { validateSchoolStartDate } from '@/domain/ratio/schoolStartDate';
import { addYears } from '@/domain/time/localDate';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '@/domain/time/londonTime';
import { allowBlank, createPenceSchema, dateSchema } from '@/domain/validation/fieldSchemas';
import type { LocalDate, Pence, TimeRange } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { ENQUIRY_HORIZON_YEARS } from './enquiry';

export function createEnquirySchema(today: LocalDate) {
  return z
    .object({
      dob: dateSchema.pipe(
        z
          .string()
          .refine((dob) => dob >= getEarliestDob(today), 'Enter a date within the last 12 years.')
          .refine((dob) => dob <= addYears(today, 1), 'Enter a due date within the next year.'),
      ),
      schoolStartDate: allowBlank(dateSchema),
      requestedStart: allowBlank(dateSchema).refine(
        (date) => date === null || date <= addYears(today, ENQUIRY_HORIZON_YEARS),
        `Enter a date within the next ${ENQUIRY_HORIZON_YEARS} years.`,
      ),
      bookings: bookingsSchema.min(1, 'Pick at least one day.'),
      ratePence: createPenceSchema(SCHEMA_LIMITS.RatePence),
    })
    .superRefine(validateSchoolStartDate);
}

export type EnquiryValues = z.input<ReturnType<typeof createEnquirySchema>>;
export type EnquiryOutput = z.output<ReturnType<typeof createEnquirySchema>>;

export function getWeeklyIncome(bookings: readonly TimeRange[], ratePence: Pence) {
  const hoursHundredths = sumBy(bookings, ({ start, end }) =>
    divideRounded((toMinuteOfDay(end) - toMinuteOfDay(start)) * 100, MINUTES_PER_HOUR),
  );
  return { hoursHundredths, incomePence: multiplyPence(hoursHundredths, ratePence) };
}
