import { z } from 'zod';
import { freeTextSchema } from '@/domain/validation/fieldSchemas';

export const correctionSchema = z.object({ text: freeTextSchema.min(1, 'Say what needs correcting or adding.') });
