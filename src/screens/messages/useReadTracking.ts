import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { advanceReadMark } from '@/database/commands/messages';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id, Message } from '@/types/api';

/** While the thread is on screen, marks messages as read and suppresses the thread's notifications. */
export function useReadTracking(childId: Id, messages: readonly Message[] | undefined): void {
  const { database, messageNotifier, user } = useWorkspace();
  const isAppActive = useIsAppActive();
  const lastSequence = messages?.find((message) => message.sequence !== undefined)?.sequence;

  useFocusEffect(
    useCallback(
      () => (isAppActive ? messageNotifier.suppressThread(childId) : undefined),
      [childId, isAppActive, messageNotifier],
    ),
  );

  useFocusEffect(
    useCallback(() => {
      if (isAppActive && lastSequence !== undefined) {
        // If the write fails, the messages stay unread until the thread is next opened.
        database.write((writer) => advanceReadMark(writer, childId, user.id, lastSequence)).catch(() => undefined);
      }
    }, [childId, database, isAppActive, lastSequence, user.id]),
  );
}
