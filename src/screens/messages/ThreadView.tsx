import { useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View, type FlatList } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { VirtualList } from '@/components/layout/VirtualList';
import { Skeleton } from '@/components/Skeleton';
import { listMessages } from '@/database/queries/messages';
import { buildThreadRows, type ThreadRow } from '@/domain/message/thread';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { InviteFamilyButton } from '@/screens/invitations/InviteFamilyButton';
import { spacing } from '@/styles/tokens';
import type { Id } from '@/types/api';

import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { NotificationPrompt } from './NotificationPrompt';
import { useNotificationPermission } from './useNotificationPermission';
import { useReadTracking } from './useReadTracking';
import { useThread } from './useThread';

const MESSAGE_ROW_HEIGHT = 100;

function ThreadSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      <Skeleton height={64} width="60%" />
      <View style={styles.ownSkeleton}>
        <Skeleton height={44} width="45%" />
      </View>
      <Skeleton height={44} width="35%" />
    </View>
  );
}

/** One child's messages and the composer. It fills its parent, which must avoid the keyboard. Key it by childId. */
export function ThreadView({ childId }: { childId: Id }) {
  const { user } = useWorkspace();
  const today = useToday();
  const listRef = useRef<FlatList<ThreadRow>>(null);
  const threadQuery = useThread(childId);
  const messageQuery = usePagedQuery(listMessages, childId);
  // Read while the messages load, so that the prompt appears with them instead of over them.
  const notificationPermission = useNotificationPermission();
  const thread = threadQuery.data;
  const messages = messageQuery.data;
  const rows = useMemo(() => messages && buildThreadRows(messages), [messages]);
  useReadTracking(childId, messages);

  if (threadQuery.error || messageQuery.error) {
    return <ErrorState onRetry={threadQuery.error ? threadQuery.retry : messageQuery.retry} />;
  }
  if (thread === null) {
    return <EmptyState title="This conversation is no longer available" isCompact />;
  }
  if (!thread || !rows) {
    return <ThreadSkeleton />;
  }
  return (
    <View style={styles.fill}>
      {rows.length === 0 ? (
        <ScrollView contentContainerStyle={styles.empty}>
          {thread.recipients.length > 0 ? (
            <EmptyState
              title="No messages yet"
              message={`Say hello, or share something about ${thread.child.firstName}’s day.`}
              isCompact
            />
          ) : (
            <EmptyState
              title={`${thread.child.firstName}’s family hasn’t joined yet`}
              message="Invite them, and you can chat here."
              isCompact
            >
              <InviteFamilyButton child={thread.child} label="Invite the family" />
            </EmptyState>
          )}
        </ScrollView>
      ) : (
        <>
          <NotificationPrompt {...notificationPermission} />
          <VirtualList
            ref={listRef}
            inverted
            data={rows}
            keyExtractor={({ message }) => message.id}
            renderItem={({ item }) => (
              <MessageBubble
                row={item}
                isOwn={item.message.senderUserId === user.id}
                recipients={thread.recipients}
                today={today}
              />
            )}
            estimatedRowHeight={MESSAGE_ROW_HEIGHT}
            onEndReached={messageQuery.loadMore}
            contentContainerStyle={styles.messages}
          />
        </>
      )}
      <Composer thread={thread} onSent={() => listRef.current?.scrollToOffset({ offset: 0 })} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  empty: { flexGrow: 1 },
  messages: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  skeleton: { flex: 1, gap: spacing.lg, justifyContent: 'flex-end', padding: spacing.lg },
  ownSkeleton: { alignItems: 'flex-end' },
});
