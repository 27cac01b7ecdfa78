import type { Guardian, Timestamp } from '@/types/api';

export type InvitationState = 'none' | 'invited' | 'undelivered' | 'expired' | 'joined';

export function getInvitationState(
  { inviteStatus = 'none', inviteExpiresAt, inviteFailedAt }: Guardian,
  now: Timestamp,
): InvitationState {
  if (inviteFailedAt !== undefined) {
    return 'undelivered';
  }
  const hasExpired = inviteStatus === 'invited' && inviteExpiresAt !== undefined && inviteExpiresAt <= now;
  return hasExpired ? 'expired' : inviteStatus;
}
