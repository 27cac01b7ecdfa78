import { z } from 'zod';
import { createIntegerSchema } from '@/domain/validation/fieldSchemas';
import type { Nation } from '@/types/api';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';
import { buildRatioOverrides, type AgeLimit } from './ratioLimits';

export function createRatioLimitsSchema(nation: Nation) {
  return z
    .object({ maximums: z.record(z.string(), createIntegerSchema(SCHEMA_LIMITS.RatioMaximum)) })
    .transform(({ maximums }) => ({ ratioLimits: buildRatioOverrides(nation, maximums) }));
}

export function buildRatioLimitsValues(limits: readonly AgeLimit[]) {
  return { maximums: Object.fromEntries(limits.map(({ ageGroup, maximum }) => [ageGroup, String(maximum)])) };
}

export type RatioLimitsValues = ReturnType<typeof buildRatioLimitsValues>;
