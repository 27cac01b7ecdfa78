import { z } from 'zod';
import { formatHundredths, formatPence, parseHundredths, parsePence } from '@/domain/money/pence';
import { parseTime } from '@/domain/time/parseTime';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

// Each schema takes the text that the user typed and returns the value to store. Bounds come from the OpenAPI file.

interface NumberLimits {
  minimum: number;
  maximum: number;
}

/** Counts code points, as the server does, so an emoji is one character. */
function countCharacters(text: string): number {
  return Array.from(text).length;
}

function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

/** Returns a schema that applies parse to the text and reports message if it returns null. */
function createParsedSchema<Value>(parse: (text: string) => Value | null, message: string) {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue(message);
      return z.NEVER;
    }
    return value;
  });
}

/** Returns a schema that reads blank text as null and any other text with schema. */
export function allowBlank<Value>(schema: z.ZodType<Value, string>) {
  return z
    .string()
    .transform((text) => (text.trim() === '' ? null : text))
    .pipe(schema.nullable());
}

export function createTextSchema({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `Use ${maxLength.toLocaleString('en-GB')} characters or fewer.`,
    );
}

export function createNameSchema(requiredMessage: string) {
  return createTextSchema(SCHEMA_LIMITS.Name).min(1, requiredMessage);
}

export function createPenceSchema({ minimum, maximum }: NumberLimits) {
  return createParsedSchema(parsePence, 'Enter an amount, such as 6.50.').refine(
    (pence) => minimum <= pence && pence <= maximum,
    `Enter an amount from ${formatPence(minimum)} to ${formatPence(maximum)}.`,
  );
}

/** The limits and the result are in hundredths. */
export function createHundredthsSchema({ minimum, maximum }: NumberLimits) {
  return createParsedSchema(parseHundredths, 'Enter a number, such as 3 or 2.5.').refine(
    (hundredths) => minimum <= hundredths && hundredths <= maximum,
    `Enter a number from ${formatHundredths(minimum)} to ${formatHundredths(maximum)}.`,
  );
}

export function createIntegerSchema({ minimum, maximum }: NumberLimits) {
  const message = `Enter a whole number from ${minimum} to ${maximum}.`;
  return createParsedSchema((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : null), message).refine(
    (value) => minimum <= value && value <= maximum,
    message,
  );
}

export const shortTextSchema = createTextSchema(SCHEMA_LIMITS.ShortText);
export const freeTextSchema = createTextSchema(SCHEMA_LIMITS.FreeText);
export const timeSchema = createParsedSchema(parseTime, 'Enter a time, such as 08:30.');
export const dateSchema = z.iso.date('Enter a date, such as 4 Jan 2027.');

export const emailSchema = createTextSchema(SCHEMA_LIMITS.Email)
  .toLowerCase()
  .pipe(z.email('Enter an email address, such as name@example.com.'));

export const phoneSchema = createTextSchema(SCHEMA_LIMITS.Phone).refine(
  (text) => text === '' || /\d{3}/.test(text),
  'Enter a phone number, such as 07700 900123.',
);

export const passwordSchema = z
  .string()
  .refine(
    (text) => countCharacters(text) >= SCHEMA_LIMITS.Password.minLength,
    `Use at least ${SCHEMA_LIMITS.Password.minLength} characters.`,
  )
  .refine(
    (text) => countUtf8Bytes(text) <= SCHEMA_LIMITS.Password.maxLength,
    `That password is too long. Use up to ${SCHEMA_LIMITS.Password.maxLength} plain letters, numbers or symbols.`,
  );

/** A value outside the password limits cannot match an existing password, so it gets wrongPasswordMessage. */
export function createCurrentPasswordSchema(wrongPasswordMessage: string) {
  return z
    .string()
    .min(1, 'Enter your password.')
    .refine((text) => passwordSchema.safeParse(text).success, wrongPasswordMessage);
}
