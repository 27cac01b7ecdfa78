import type { z } from 'zod';
import { dateSchema } from '@/domain/validation/fieldSchemas';
import type { LocalDate } from '@/types/api';
import { getBirthday, type AgeProfile } from './ageGroups';

const EARLIEST_SCHOOL_START_AGE = 3;

/** Returns false while dobText is not a date. */
export function isOldEnoughForSchool(dobText: string, today: LocalDate): boolean {
  const { data: dob } = dateSchema.safeParse(dobText);
  return dob !== undefined && getBirthday(dob, EARLIEST_SCHOOL_START_AGE) <= today;
}

/** A zod refinement for a form with the fields dob and schoolStartDate. */
export function validateSchoolStartDate({ dob, schoolStartDate }: AgeProfile, context: z.RefinementCtx): void {
  // zod also runs this when dob has its own issue.
  const isDobValid = dateSchema.safeParse(dob).success;
  if (isDobValid && schoolStartDate && schoolStartDate < getBirthday(dob, EARLIEST_SCHOOL_START_AGE)) {
    context.addIssue({
      code: 'custom',
      path: ['schoolStartDate'],
      message: 'Enter a date after their third birthday, or leave it blank.',
    });
  }
}
