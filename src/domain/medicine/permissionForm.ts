import { z } from 'zod';
import {
  allowBlank,
  createIntegerSchema,
  createNameSchema,
  dateSchema,
  freeTextSchema,
  shortTextSchema,
} from '@/domain/validation/fieldSchemas';
import type { LocalDate } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

export function createPermissionSchema(today: LocalDate) {
  return z
    .object({
      medicineName: createNameSchema('Enter the medicine’s name, as it is on the label.'),
      dose: createNameSchema('Enter the dose, such as 5 ml.'),
      reason: shortTextSchema,
      minIntervalHours: createIntegerSchema(SCHEMA_LIMITS.MedicinePermission.minIntervalHours),
      startDate: dateSchema,
      endDate: allowBlank(dateSchema.refine((date) => date >= today, 'The last day can’t be in the past.')),
      instructions: freeTextSchema,
      isRequestedInApp: z.boolean(),
    })
    .refine(({ startDate, endDate }) => endDate === null || endDate >= startDate, {
      path: ['endDate'],
      message: 'The last day can’t be before the first.',
    });
}

export type PermissionDetails = z.output<ReturnType<typeof createPermissionSchema>>;
