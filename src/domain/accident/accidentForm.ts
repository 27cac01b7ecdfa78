import { z } from 'zod';
import { toLocalDate, toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import {
  createTextSchema,
  dateSchema,
  freeTextSchema,
  shortTextSchema,
  timeSchema,
} from '@/domain/validation/fieldSchemas';
import type { Accident, AccidentKind, Id } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { BODY_AREA_KEYS } from './bodyAreas';

export const ACCIDENT_KIND_LABELS: Record<AccidentKind, string> = {
  accident: 'Accident',
  existingInjury: 'Arrived with an injury',
};

const fieldsSchema = z.object({
  childId: z.string().min(1, 'Choose who was hurt.'),
  kind: z.enum(['accident', 'existingInjury']),
  date: dateSchema,
  time: timeSchema,
  location: shortTextSchema,
  description: freeTextSchema.min(1, 'Say what happened.'),
  injury: createTextSchema(SCHEMA_LIMITS.Accident.injury).min(1, 'Describe the injury, or write “No visible injury”.'),
  bodyAreas: z.array(z.enum(BODY_AREA_KEYS)),
  firstAid: freeTextSchema,
  isSerious: z.boolean(),
});

export type AccidentFormValues = z.input<typeof fieldsSchema>;
export type AccidentDetails = Omit<Accident, 'id' | 'savedAt' | 'regulatorNotifiedOn'>;

export function createAccidentSchema(getNow: () => Date) {
  return fieldsSchema.transform(({ time, ...fields }, context): AccidentDetails => {
    const now = getNow();
    const occurredAt = toTimestamp(fields.date, time);
    if (occurredAt > now.toISOString()) {
      const field = fields.date > toLocalDate(now) ? 'date' : 'time';
      context.addIssue({ code: 'custom', path: [field], message: `That ${field} hasn’t happened yet.` });
    }
    return { ...fields, occurredAt };
  });
}

export function getBlankAccidentValues(childId: Id | undefined, now: Date): AccidentFormValues {
  return {
    childId: childId ?? '',
    kind: 'accident',
    date: toLocalDate(now),
    time: toLocalTime(now),
    location: '',
    description: '',
    injury: '',
    bodyAreas: [],
    firstAid: '',
    isSerious: false,
  };
}

export function toAccidentValues(accident: Accident): AccidentFormValues {
  return { ...accident, time: toLocalTime(accident.occurredAt) };
}
