import { z } from 'zod';
import { formatPenceAsDecimal } from '@/domain/money/pence';
import { validateSchoolStartDate } from '@/domain/ratio/schoolStartDate';
import { addYears } from '@/domain/time/localDate';
import {
  allowBlank,
  createNameSchema,
  createPenceSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  freeTextSchema,
  phoneSchema,
  timeSchema,
} from '@/domain/validation/fieldSchemas';
import type { Child, Guardian, GuardianLink, LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { sortBookings } from './bookings';
import type { FamilyMember } from './family';

const MAX_AGE_YEARS = 12;
/** Positions 3 and 4 hold the second and third characters of the surname, which need not be letters. */
const TAX_FREE_CHILDCARE_PATTERN = /^[A-Z]{2}[A-Z0'. -]{2}\d{5}TFC$/;

export function getEarliestDob(today: LocalDate): LocalDate {
  return addYears(today, -MAX_AGE_YEARS);
}

/** Accepts storedDob on any date, so that a child who has turned 12 can still be edited. */
function createDobSchema(today: LocalDate, storedDob: LocalDate | undefined) {
  return dateSchema.pipe(
    z
      .string()
      .refine((dob) => dob === storedDob || dob < today, 'Enter a date of birth in the past.')
      .refine(
        (dob) => dob === storedDob || dob >= getEarliestDob(today),
        `Enter a date within the last ${MAX_AGE_YEARS} years.`,
      ),
  );
}

export const bookingsSchema = z
  .array(z.object({ weekday: z.number(), start: timeSchema, end: timeSchema }))
  .max(SCHEMA_LIMITS.Child.bookings.maxItems, `Use up to ${SCHEMA_LIMITS.Child.bookings.maxItems} sessions a week.`)
  .superRefine((bookings, context) => {
    bookings.forEach(({ weekday, start, end }, index) => {
      const earlierBookings = bookings.slice(0, index).filter((other) => other.weekday === weekday);
      if (end <= start) {
        context.addIssue({ code: 'custom', path: [index, 'end'], message: `End after ${start}.` });
      } else if (earlierBookings.some((other) => start < other.end && other.start < end)) {
        context.addIssue({ code: 'custom', path: [index, 'start'], message: 'Overlaps another session.' });
      }
    });
  });

/** Returns text as HMRC prints it, restoring the suffix that a bank statement may drop. */
function normalizePaymentReference(text: string): string {
  const upperCaseText = text.toUpperCase().replace('’', "'");
  const reference = upperCaseText.slice(0, 4) + upperCaseText.slice(4).replace(/\s/g, '');
  return reference === '' || reference.endsWith('TFC') ? reference : `${reference}TFC`;
}

const familyMemberSchema = z.object({
  /** Null for a guardian who is not stored yet. */
  guardianId: z.string().nullable(),
  name: createNameSchema('Enter their name.'),
  email: emailSchema,
  phone: phoneSchema,
  relationship: createTextSchema(SCHEMA_LIMITS.Guardian.relationship),
  receivesInvoices: z.boolean(),
  paymentReference: z
    .string()
    .trim()
    .transform(normalizePaymentReference)
    .refine(
      (reference) => reference === '' || TAX_FREE_CHILDCARE_PATTERN.test(reference),
      'Enter a reference like AJON12345TFC, or leave it blank.',
    ),
});

export function createChildFormSchema(today: LocalDate, storedDob?: LocalDate) {
  return z
    .object({
      firstName: createNameSchema('Enter their first name.'),
      lastName: createNameSchema('Enter their last name.'),
      dob: createDobSchema(today, storedDob),
      schoolStartDate: allowBlank(dateSchema),
      bookings: bookingsSchema,
      family: z.array(familyMemberSchema).min(1, 'Add at least one parent or carer.'),
      allergies: freeTextSchema,
      medicalNotes: freeTextSchema,
      photoConsent: z.boolean(),
      ratePenceOverride: allowBlank(createPenceSchema(SCHEMA_LIMITS.RatePence)),
    })
    .superRefine(validateSchoolStartDate);
}

export type ChildFormValues = z.input<ReturnType<typeof createChildFormSchema>>;
export type ChildFormOutput = z.output<ReturnType<typeof createChildFormSchema>>;
export type FamilyMemberValues = z.output<typeof familyMemberSchema>;

/** A child as the form loaded it. */
export interface StoredChild {
  child: Child;
  family: FamilyMember[];
}

/** Without arguments, returns the values of a new guardian. */
export function buildFamilyMemberValues(guardian?: Guardian, link?: GuardianLink): FamilyMemberValues {
  return {
    guardianId: guardian?.id ?? null,
    name: guardian?.name ?? '',
    email: guardian?.email ?? '',
    phone: guardian?.phone ?? '',
    relationship: guardian?.relationship ?? '',
    receivesInvoices: link?.receivesInvoices ?? true,
    paymentReference: link?.paymentReference ?? '',
  };
}

export function buildChildFormValues(stored: StoredChild | null): ChildFormValues {
  const child = stored?.child;
  const ratePence = child?.ratePenceOverride ?? null;
  return {
    firstName: child?.firstName ?? '',
    lastName: child?.lastName ?? '',
    dob: child?.dob ?? '',
    schoolStartDate: child?.schoolStartDate ?? '',
    bookings: sortBookings(child?.bookings ?? []),
    family: stored?.family.length
      ? stored.family.map(({ guardian, link }) => buildFamilyMemberValues(guardian, link))
      : [buildFamilyMemberValues()],
    allergies: child?.allergies ?? '',
    medicalNotes: child?.medicalNotes ?? '',
    photoConsent: child?.photoConsent ?? false,
    ratePenceOverride: ratePence === null ? '' : formatPenceAsDecimal(ratePence),
  };
}
