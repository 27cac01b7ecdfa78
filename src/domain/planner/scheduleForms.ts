import { z } from 'zod';
import { formatDate } from '@/domain/time/formatDate';
import { countDaysBetween, type DateRange } from '@/domain/time/localDate';
import {
  allowBlank,
  createNameSchema,
  createTextSchema,
  dateSchema,
  shortTextSchema,
  timeSchema,
} from '@/domain/validation/fieldSchemas';
import type { Closure, LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

/** Catches a mistyped year. */
const MAX_RANGE_DAY_COUNT = 366;

interface OpenRange {
  start: LocalDate;
  /** Null for a single day. */
  end: LocalDate | null;
}

const childIdSchema = z.string().min(1, 'Choose a child.');

function validateRange({ start, end }: OpenRange, context: z.RefinementCtx): void {
  // zod also runs this when a date has its own issue.
  if (end === null || ![start, end].every((date) => dateSchema.safeParse(date).success)) {
    return;
  }
  if (end < start) {
    context.addIssue({ code: 'custom', path: ['end'], message: `End on or after ${formatDate(start, 'year')}.` });
  } else if (countDaysBetween(start, end) > MAX_RANGE_DAY_COUNT) {
    context.addIssue({ code: 'custom', path: ['end'], message: 'End within a year of the first day.' });
  }
}

function closeRange<Fields extends OpenRange>(fields: Fields) {
  return { ...fields, end: fields.end ?? fields.start };
}

/** Returns the values of a form whose last day is blank for a single day. */
export function buildRangeValues({ start, end }: DateRange) {
  return { start, end: end === start ? '' : end };
}

export const termSchema = z
  .object({ name: createNameSchema('Name this part of the term.'), start: dateSchema, end: dateSchema })
  .superRefine(validateRange);

export const closureSchema = z
  .object({ reason: shortTextSchema, start: dateSchema, end: allowBlank(dateSchema) })
  .superRefine(validateRange)
  .transform(closeRange);

/** earliestDate is today for a parent, who may not report the past. */
export function createAbsenceSchema(earliestDate?: LocalDate) {
  return z
    .object({
      childId: childIdSchema,
      kind: z.enum(['childSick', 'familyHoliday']),
      start: dateSchema.pipe(
        z.string().refine((date) => date >= (earliestDate ?? date), 'Choose today or a later day.'),
      ),
      end: allowBlank(dateSchema),
      note: createTextSchema(SCHEMA_LIMITS.Absence.note),
    })
    .superRefine(validateRange)
    .transform(closeRange);
}

export const extraBookingSchema = z
  .object({ childId: childIdSchema, date: dateSchema, start: timeSchema, end: timeSchema })
  .superRefine(({ start, end }, context) => {
    if (end <= start) {
      context.addIssue({ code: 'custom', path: ['end'], message: `End after ${start}.` });
    }
  });

/** Returns the message that the childminder is offered for the families. */
export function formatClosureAnnouncement({ start, end, reason }: Omit<Closure, 'id'>): string {
  const datesText =
    start === end
      ? `on ${formatDate(start, 'longWeekday')}`
      : `from ${formatDate(start, 'longWeekday')} to ${formatDate(end, 'longWeekday')}`;
  return `Hello, just to let you know that I’ll be closed ${datesText}${reason ? ` (${reason})` : ''}. Thank you!`;
}
