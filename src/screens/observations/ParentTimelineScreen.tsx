import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { listAllChildren } from '@/database/queries/children';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id } from '@/types/api';
import { ParentObservationCard } from './ParentObservationCard';
import { TimelineList } from './TimelineList';

/** Keeps a whole card, with its photo, on screen on a tablet. */
const MAX_TIMELINE_WIDTH = 560;

export function ParentTimelineScreen() {
  const navigation = useAppNavigation();
  const { data: children = [] } = useLiveQuery(listAllChildren);
  const [childId, setChildId] = useState<Id>();
  const hasSiblings = children.length > 1;
  const childOptions = [
    { value: undefined, label: 'Everyone' },
    ...children.map((child) => ({ value: child.id, label: child.firstName })),
  ];

  return (
    <Screen variant="fixed" header={<ScreenHeader title="Observations" onBack={navigation.goBack} />}>
      <View style={styles.timeline}>
        <TimelineList
          filter={{ childId }}
          header={
            hasSiblings ? (
              <ChoiceChips label="Child" options={childOptions} value={childId} onChange={setChildId} />
            ) : undefined
          }
          emptyState={<EmptyState title="Nothing shared yet" message="Notes and photos will appear here." />}
          renderCard={(details) => <ParentObservationCard details={details} isChildNamed={hasSiblings} />}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  timeline: { alignSelf: 'center', flex: 1, maxWidth: MAX_TIMELINE_WIDTH, width: '100%' },
});
