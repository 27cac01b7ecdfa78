import { z } from 'zod';

import type { Child, Id, LocalDate, ProgressCheck, Report, Setting } from '@/types/api';
import { formatLongAge } from '../child/age';
import { getChildName } from '../child/childName';
import { deriveId } from '../deriveId';
import { formatDate } from '../time/formatDate';
import { addDays, addYears, type DateRange } from '../time/localDate';
import { dateSchema, freeTextSchema } from '../validation/fieldSchemas';

/** The three prime areas. Each title is also the area's name in Observation.areas. */
export const PRIME_AREA_SECTIONS = [
  { name: 'communication', title: 'Communication and language', prompt: 'Listening, understanding and talking' },
  { name: 'physical', title: 'Physical development', prompt: 'Moving, climbing, and using hands and tools' },
  {
    name: 'personal',
    title: 'Personal, social and emotional development',
    prompt: 'Feelings, friendships and doing things alone',
  },
] as const;

export const SUMMARY_SECTIONS = [
  { name: 'strengths', title: 'Strengths', prompt: 'What they love and do well' },
  { name: 'supportNeeded', title: 'Where support is needed', prompt: 'Anything less far along than you’d expect' },
  { name: 'plan', title: 'The plan', prompt: 'What you’ll do next, and how the family can help at home' },
] as const;

export const progressCheckDraftSchema = z.object({
  date: dateSchema,
  communication: freeTextSchema,
  physical: freeTextSchema,
  personal: freeTextSchema,
  strengths: freeTextSchema,
  supportNeeded: freeTextSchema,
  plan: freeTextSchema,
});

const primeAreaSchema = freeTextSchema.min(1, 'Write a line or two about this area before sharing.');

export const progressCheckSharingSchema = progressCheckDraftSchema.extend({
  communication: primeAreaSchema,
  physical: primeAreaSchema,
  personal: primeAreaSchema,
});

export type ProgressCheckForm = z.infer<typeof progressCheckDraftSchema>;

export function getProgressCheckId(childId: Id): Id {
  return deriveId('progressCheck', childId);
}

export function buildBlankForm(date: LocalDate): ProgressCheckForm {
  return { date, communication: '', physical: '', personal: '', strengths: '', supportNeeded: '', plan: '' };
}

/**
 * Returns each field of typedValues that is valid and differs from savedValues. One invalid field therefore never stops
 * the others from being saved, and an untouched field never overwrites another device's text.
 */
export function pickValidChanges(savedValues: ProgressCheckForm, typedValues: ProgressCheckForm) {
  const changes: Partial<ProgressCheckForm> = {};
  for (const name of progressCheckDraftSchema.keyof().options) {
    const { data: value } = progressCheckDraftSchema.shape[name].safeParse(typedValues[name]);
    if (value !== undefined && value !== savedValues[name]) {
      changes[name] = value;
    }
  }
  return changes;
}

/** Returns the second birthday to the day before the third. */
export function getProgressCheckWindow(dob: LocalDate): DateRange {
  return { start: addYears(dob, 2), end: addDays(addYears(dob, 3), -1) };
}

export type ProgressCheckState = ProgressCheck['status'] | 'upcoming' | 'due' | 'missed';

export function getProgressCheckState(
  dob: LocalDate,
  check: ProgressCheck | null,
  today: LocalDate,
): ProgressCheckState {
  const { start, end } = getProgressCheckWindow(dob);
  if (check) {
    return check.status;
  }
  if (today < start) {
    return 'upcoming';
  }
  return today <= end ? 'due' : 'missed';
}

/** Returns the sections that have text, in reading order. */
export function listWrittenSections(check: ProgressCheckForm): { title: string; text: string }[] {
  return [...PRIME_AREA_SECTIONS, ...SUMMARY_SECTIONS]
    .map(({ name, title }) => ({ title, text: check[name] }))
    .filter(({ text }) => text !== '');
}

export function buildProgressCheckReport(setting: Setting, child: Child, check: ProgressCheckForm): Report {
  const fields = [
    { label: 'Date of birth', value: formatDate(child.dob, 'longYear') },
    { label: 'Date of the check', value: formatDate(check.date, 'longYear') },
    { label: 'Age', value: formatLongAge(child.dob, check.date) },
    { label: 'Written by', value: setting.ownerName },
    { label: 'Registration number', value: setting.regNumber },
  ];
  return {
    title: 'Progress check at age two',
    subtitle: getChildName(child),
    sections: [
      { fields },
      ...listWrittenSections(check).map(({ title, text }) => ({ heading: title, paragraph: text })),
      { note: 'Please share this with your health visitor, and with any other setting that your child attends.' },
    ],
  };
}
