import { z } from 'zod';
import { createPenceSchema, dateSchema, shortTextSchema } from '@/domain/validation/fieldSchemas';
import type { LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

export function createCouncilPaymentSchema(today: LocalDate) {
  return z.object({
    amountPence: createPenceSchema(SCHEMA_LIMITS.CouncilPayment.amountPence),
    date: dateSchema.pipe(z.string().refine((date) => date <= today, 'Enter today or an earlier date.')),
    reference: shortTextSchema,
  });
}

export type CouncilPaymentDetails = z.output<ReturnType<typeof createCouncilPaymentSchema>>;
