import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { cardStyles } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SplitView } from '@/components/layout/SplitView';
import { listThreadSummaries, type ThreadSummary } from '@/database/queries/messages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

import { BroadcastDialog } from './BroadcastDialog';
import { InboxRow } from './InboxRow';
import { ThreadPane } from './ThreadScreen';

function EmptyInbox({ isChildminder }: { isChildminder: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Screen header={<ScreenHeader title="Messages" />}>
      {isChildminder ? (
        <EmptyState title="No conversations yet" message="Each child you add gets a private chat with their family.">
          <Button label="Add a child" icon="add" size="large" onPress={() => navigation.navigate('ChildForm', {})} />
        </EmptyState>
      ) : (
        <EmptyState title="No conversations yet" message="Ask your childminder to add you to your child’s record." />
      )}
    </Screen>
  );
}

/** Opening a thread marks it as read, so the split view selects none until the user does. */
export function InboxScreen() {
  const { user, membership } = useWorkspace();
  const navigation = useAppNavigation();
  const { isPhone, hasTwoPanes } = useLayout();
  const { data: summaries, error, retry } = useLiveQuery(listThreadSummaries, user.id);
  const [selectedChildId, setSelectedChildId] = useState<Id>();
  const [isBroadcasting, setIsBroadcasting] = useState(false);
  const isChildminder = membership.role === 'childminder';
  const [onlySummary] = summaries?.length === 1 ? summaries : [];

  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  if (summaries?.length === 0) {
    return <EmptyInbox isChildminder={isChildminder} />;
  }
  if (onlySummary && !isChildminder) {
    return <ThreadPane childId={onlySummary.child.id} />;
  }

  function renderSummary(summary: ThreadSummary) {
    const childId = summary.child.id;
    return hasTwoPanes ? (
      <InboxRow
        summary={summary}
        isSelected={childId === selectedChildId}
        onPress={() => setSelectedChildId(childId)}
      />
    ) : (
      <View style={[cardStyles.card, cardStyles.row]}>
        <InboxRow summary={summary} onPress={() => navigation.navigate('Thread', { childId })} />
      </View>
    );
  }

  const broadcastButton = isChildminder && (
    <Button label="Message all families" icon="megaphone" variant="soft" onPress={() => setIsBroadcasting(true)} />
  );
  const isHeaderWide = !isPhone && !hasTwoPanes;
  const list = (
    <Screen variant="fixed" header={<ScreenHeader title="Messages" actions={isHeaderWide && broadcastButton} />}>
      {!isHeaderWide && broadcastButton}
      <PagedList items={summaries} getKey={({ child }) => child.id} renderItem={renderSummary} />
      {isBroadcasting && <BroadcastDialog onClose={() => setIsBroadcasting(false)} />}
    </Screen>
  );
  const detail = selectedChildId ? (
    <ThreadPane childId={selectedChildId} />
  ) : (
    <EmptyState title="Choose a conversation" message="Each child has their own private chat." />
  );
  return <SplitView list={list} detail={detail} />;
}
