import type {
  AcceptInvitationRequest,
  CreateSettingRequest,
  Credentials,
  Id,
  PasswordResetRequest,
  RenewSessionRequest,
  ResetPasswordRequest,
  Session,
} from '@/types/api';
import type { ApiClient } from './ApiClient';

export function signUp(api: ApiClient, credentials: Credentials): Promise<Session> {
  return api.post('/auth/signup', credentials);
}

export function logIn(api: ApiClient, credentials: Credentials): Promise<Session> {
  return api.post('/auth/login', credentials);
}

export function logOut(api: ApiClient): Promise<void> {
  return api.post('/auth/logout');
}

export function switchMembership(api: ApiClient, membershipId: Id): Promise<Session> {
  return api.post('/auth/renew', { membershipId } satisfies RenewSessionRequest);
}

export function createSetting(api: ApiClient, request: CreateSettingRequest): Promise<Session> {
  return api.post('/settings', request);
}

export function acceptInvitation(api: ApiClient, request: AcceptInvitationRequest): Promise<Session> {
  return api.post('/auth/accept-invite', request);
}

export function requestPasswordReset(api: ApiClient, request: PasswordResetRequest): Promise<void> {
  return api.post('/auth/request-password-reset', request);
}

export function resetPassword(api: ApiClient, request: ResetPasswordRequest): Promise<Session> {
  return api.post('/auth/reset-password', request);
}
