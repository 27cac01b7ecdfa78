import { findThread } from '@/database/queries/messages';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

export function useThread(childId: Id) {
  const { user, membership } = useWorkspace();
  return useLiveQuery(findThread, childId, user.id, membership.role);
}
