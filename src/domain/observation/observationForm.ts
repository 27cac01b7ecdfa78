import { z } from 'zod';
import type { LocalDate, Observation } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { dateSchema, freeTextSchema } from '../validation/fieldSchemas';

export const MAX_PHOTO_COUNT = SCHEMA_LIMITS.Observation.photoIds.maxItems;
const MAX_AREA_COUNT = SCHEMA_LIMITS.Observation.areas.maxItems;

const areasSchema = z.array(z.string()).max(MAX_AREA_COUNT, `Choose up to ${MAX_AREA_COUNT} areas.`);

const entrySchema = z.object({
  childId: z.string(),
  observationId: z.string(),
  photoIds: z.array(z.string()).max(MAX_PHOTO_COUNT, `An observation can have up to ${MAX_PHOTO_COUNT} photos.`),
});

/** A draft needs only a child and a date. */
export function createDraftSchema(today: LocalDate) {
  return z.object({
    entries: z.array(entrySchema).min(1, 'Choose at least one child.'),
    date: dateSchema.pipe(z.string().refine((date) => date <= today, 'That date hasn’t happened yet.')),
    note: freeTextSchema,
    areas: areasSchema,
    nextStep: freeTextSchema,
  });
}

/** What a shared observation needs beyond a draft. */
export const sharedContentSchema = z.object({
  note: freeTextSchema.min(1, 'Write what you saw before sharing it.'),
  areas: areasSchema.min(1, 'Choose at least one area before sharing.'),
});

export function createSharingSchema(today: LocalDate) {
  return createDraftSchema(today).extend(sharedContentSchema.shape);
}

/** One note for one or more children. Each entry becomes a separate observation. */
export type ObservationForm = z.infer<ReturnType<typeof createDraftSchema>>;
export type ObservationEntry = z.infer<typeof entrySchema>;

export function createBlankForm(today: LocalDate, entries: ObservationEntry[]): ObservationForm {
  return { entries, date: today, note: '', areas: [], nextStep: '' };
}

/** observations must have been written together, so that the first one's text stands for all. */
export function toObservationForm(observations: [Observation, ...Observation[]]): ObservationForm {
  const [{ date, note, areas, nextStep }] = observations;
  const entries = observations.map(({ id, childId, photoIds }) => ({ childId, observationId: id, photoIds }));
  return { entries, date, note, areas, nextStep };
}

export function isBlankForm({ entries, note, areas, nextStep }: ObservationForm): boolean {
  const hasPhotos = entries.some((entry) => entry.photoIds.length > 0);
  return !hasPhotos && areas.length === 0 && note.trim() === '' && nextStep.trim() === '';
}

export function appendPhotos(
  entries: ObservationEntry[],
  observationId: string,
  photoIds: string[],
): ObservationEntry[] {
  return entries.map((entry) =>
    entry.observationId === observationId ? { ...entry, photoIds: [...entry.photoIds, ...photoIds] } : entry,
  );
}
