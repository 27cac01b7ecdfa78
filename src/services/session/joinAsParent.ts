import { UserFacingError } from '@/domain/UserFacingError';
import type { AcceptInvitationRequest, Credentials, Session } from '@/types/api';
import { ApiClient } from '../api/ApiClient';
import { acceptInvitation, logIn, signUp } from '../api/authApi';
import { hasErrorCode } from '../api/errors';

async function signUpOrLogIn(api: ApiClient, credentials: Credentials): Promise<Session> {
  try {
    return await signUp(api, credentials);
  } catch (error) {
    if (!hasErrorCode(error, 'email_taken')) {
      throw error;
    }
  }
  return logIn(api, credentials).catch((error: unknown) => {
    throw hasErrorCode(error, 'invalid_credentials')
      ? new UserFacingError('You already have a Wellies account with this email. Enter its password to join.')
      : error;
  });
}

/** Redeems code for the account with these credentials, creating the account if there is none. */
export async function joinAsParent(
  api: ApiClient,
  { code, ...credentials }: Credentials & AcceptInvitationRequest,
): Promise<Session> {
  const { token } = await signUpOrLogIn(api, credentials);
  return acceptInvitation(new ApiClient(api.baseUrl, { token }), { code });
}
