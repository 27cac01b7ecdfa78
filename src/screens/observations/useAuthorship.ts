import type { Authorship } from '@/database/commands/observations';
import { useWorkspace } from '@/hooks/useWorkspace';

/** Returns a function that describes the signed-in user as the author of something written now. */
export function useAuthorship(): () => Authorship {
  const { adapters, membership, user } = useWorkspace();
  return () => ({
    authorUserId: user.id,
    authorName: membership.displayName,
    createdAt: adapters.clock.getNow().toISOString(),
  });
}
