import type { Guardian, Timestamp } from '@/types/api';

export type InvitationState = 'none' | 'invited' | 'expired' | 'joined';

export function getInvitationState(
  { inviteStatus = 'none', inviteExpiresAt }: Guardian,
  now: Timestamp,
): InvitationState {
  const hasExpired = inviteStatus === 'invited' && inviteExpiresAt !== undefined && inviteExpiresAt <= now;
  return hasExpired ? 'expired' : inviteStatus;
}
