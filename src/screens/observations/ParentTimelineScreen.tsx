import { useState } from 'react';
import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { listAllChildren } from '@/database/queries/children';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id } from '@/types/api';
import { ParentObservationCard } from './ParentObservationCard';
import { TimelineList } from './TimelineList';

export function ParentTimelineScreen() {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const { data: children = [] } = useLiveQuery(listAllChildren);
  const [childId, setChildId] = useState<Id>();
  const hasSiblings = children.length > 1;
  const childOptions = [
    { value: undefined, label: 'Everyone' },
    ...children.map((child) => ({ value: child.id, label: child.firstName })),
  ];

  return (
    <Screen variant="fixed" header={<ScreenHeader title="Observations" onBack={navigation.goBack} />}>
      <TimelineList
        filter={{ childId }}
        header={
          hasSiblings ? (
            <ChoiceChips label="Child" options={childOptions} value={childId} onChange={setChildId} />
          ) : undefined
        }
        emptyState={<EmptyState title="Nothing shared yet" message="Notes and photos will appear here." />}
        renderCard={(details) => (
          <ParentObservationCard details={details} isChildNamed={hasSiblings} isWide={!isPhone} />
        )}
      />
    </Screen>
  );
}
