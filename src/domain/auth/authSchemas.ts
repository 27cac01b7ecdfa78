import { z } from 'zod';
import {
  createCurrentPasswordSchema,
  createTextSchema,
  emailSchema,
  passwordSchema,
} from '@/domain/validation/fieldSchemas';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const codeSchema = createTextSchema(SCHEMA_LIMITS.SingleUseCode).min(1, 'Enter the code from your email.');

export const signInSchema = z.object({
  email: emailSchema,
  password: createCurrentPasswordSchema('That password isn’t right. Check it and try again.'),
});
export const signUpSchema = z.object({ email: emailSchema, password: passwordSchema });
export const invitationCodeSchema = z.object({ code: codeSchema });
export const joinSchema = z.object({ code: codeSchema, email: emailSchema, password: passwordSchema });
export const passwordResetRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({ code: codeSchema, password: passwordSchema });
