import type { ChangedRecords, GuardianReference, Id } from '@/types/api';
import type { ApiClient } from './ApiClient';

export function inviteGuardian(api: ApiClient, guardianId: Id): Promise<ChangedRecords> {
  return api.post('/auth/invite', { guardianId } satisfies GuardianReference);
}

export function revokeGuardian(api: ApiClient, guardianId: Id): Promise<ChangedRecords> {
  return api.post('/auth/revoke-invite', { guardianId } satisfies GuardianReference);
}
