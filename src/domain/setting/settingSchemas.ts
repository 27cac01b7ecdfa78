import { z } from 'zod';

import { SCHEMA_LIMITS } from '@/types/schemaLimits';

import {
  createIntegerSchema,
  createNameSchema,
  createPenceSchema,
  createTextSchema,
  phoneSchema,
  shortTextSchema,
} from '../validation/fieldSchemas';
import { NATIONS } from './nations';

/** Returns a schema that accepts blank text or `digitCount` digits, ignoring spaces and dashes. */
function createDigitsSchema(digitCount: number, message: string) {
  return z
    .string()
    .transform((text) => text.replace(/[\s–-]/g, ''))
    .refine((digits) => digits === '' || (/^\d+$/.test(digits) && digits.length === digitCount), message);
}

export const settingDetailsSchema = z.object({
  name: createNameSchema('Enter your setting’s name.'),
  ownerName: createNameSchema('Enter your name.'),
  regNumber: shortTextSchema,
  nation: z.enum(NATIONS, 'Choose where you’re registered.'),
  capacity: createIntegerSchema(SCHEMA_LIMITS.Capacity),
});

export const ratesSchema = z.object({
  defaultRatePence: createPenceSchema(SCHEMA_LIMITS.RatePence),
  lateFeePence: createPenceSchema(SCHEMA_LIMITS.FeePence),
  paymentTermsDays: createIntegerSchema(SCHEMA_LIMITS.PaymentTermsDays),
});

export const contactSchema = z.object({
  address: createTextSchema(SCHEMA_LIMITS.Setting.address),
  phone: phoneSchema,
});

/** The three fields are all blank or all set, because a transfer needs each of them. */
export const bankDetailsSchema = z
  .object({
    bankAccountName: shortTextSchema,
    bankSortCode: createDigitsSchema(6, 'Enter 6 digits, such as 20-00-00.'),
    bankAccountNumber: createDigitsSchema(8, 'Enter 8 digits.'),
  })
  .superRefine((details, context) => {
    const entries = Object.entries(details);
    const blankEntries = entries.filter(([, value]) => value === '');
    if (blankEntries.length < entries.length) {
      for (const [fieldName] of blankEntries) {
        context.addIssue({ code: 'custom', path: [fieldName], message: 'Parents need this to pay you.' });
      }
    }
  });

export const cardPaymentsSchema = z.object({ merchantId: shortTextSchema });
