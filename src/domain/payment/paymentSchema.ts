import { z } from 'zod';
import { createPenceSchema, dateSchema, shortTextSchema } from '@/domain/validation/fieldSchemas';
import type { LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { MANUAL_PAYMENT_METHODS } from './paymentMethods';

export function createPaymentSchema(today: LocalDate) {
  return z.object({
    amountPence: createPenceSchema(SCHEMA_LIMITS.Payment.amountPence),
    method: z.enum(MANUAL_PAYMENT_METHODS),
    date: dateSchema.refine((date) => date <= today, 'Choose today or an earlier date.'),
    reference: shortTextSchema,
  });
}

export type PaymentDetails = z.output<ReturnType<typeof createPaymentSchema>>;
