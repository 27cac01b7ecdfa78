import { z } from 'zod';
import { createTextSchema, emailSchema, passwordSchema } from '@/domain/validation/fieldSchemas';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

const codeSchema = createTextSchema(SCHEMA_LIMITS.SingleUseCode).min(1, 'Enter the code from your email.');

export const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
export const invitationCodeSchema = z.object({ code: codeSchema });
export const joinSchema = z.object({ code: codeSchema, email: emailSchema, password: passwordSchema });
export const passwordResetRequestSchema = z.object({ email: emailSchema });
export const passwordResetSchema = z.object({ code: codeSchema, password: passwordSchema });
