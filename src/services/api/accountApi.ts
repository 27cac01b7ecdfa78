import type { ChangePasswordRequest, DeleteAccountRequest } from '@/types/api';

import type { ApiClient } from './ApiClient';

export function changePassword(api: ApiClient, request: ChangePasswordRequest): Promise<void> {
  return api.post('/auth/change-password', request);
}

export function deleteAccount(api: ApiClient, request: DeleteAccountRequest): Promise<void> {
  return api.post('/auth/delete-account', request);
}
