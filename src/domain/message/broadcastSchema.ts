import { z } from 'zod';
import { freeTextSchema } from '@/domain/validation/fieldSchemas';

export const broadcastSchema = z.object({
  text: freeTextSchema.min(1, 'Write your message.'),
  childIds: z.array(z.string()).min(1, 'Choose at least one family.'),
});

export type Broadcast = z.infer<typeof broadcastSchema>;
