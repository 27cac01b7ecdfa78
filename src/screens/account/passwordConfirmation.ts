import { createCurrentPasswordSchema } from '@/domain/validation/fieldSchemas';
import { hasErrorCode } from '@/services/api/errors';

export const WRONG_PASSWORD_MESSAGE = 'That isn’t your current password.';

export const currentPasswordSchema = createCurrentPasswordSchema(WRONG_PASSWORD_MESSAGE);

/** Resolves to false if the server refuses the password of `request`, and rejects for any other failure. */
export async function isPasswordAccepted(request: Promise<void>): Promise<boolean> {
  try {
    await request;
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'invalid_credentials')) {
      return false;
    }
    throw error;
  }
}
