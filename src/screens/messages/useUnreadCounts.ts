import { getUnreadCounts } from '@/database/queries/messages';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

const NO_COUNTS = {};

/** Returns the number of unread messages by child id. A thread with none has no entry. */
export function useUnreadCounts(): Record<Id, number> {
  const { user } = useWorkspace();
  return useLiveQuery(getUnreadCounts, user.id).data ?? NO_COUNTS;
}

export function useTotalUnreadCount(): number {
  return Object.values(useUnreadCounts()).reduce((total, count) => total + count, 0);
}
