import type { MessageOrigin } from '@/database/commands/messages';
import { useWorkspace } from '@/hooks/useWorkspace';

/** Returns a function that gives the sender and time for a message sent at the moment of the call. */
export function useMessageOrigin(): () => MessageOrigin {
  const { adapters, membership, user } = useWorkspace();
  return () => ({
    senderUserId: user.id,
    senderName: membership.displayName,
    sentAt: adapters.clock.getNow().toISOString(),
  });
}
