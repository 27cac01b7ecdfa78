import { useState } from 'react';

import { ChoiceChips } from '@/components/ChoiceChips';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { listCurrentPermissions } from '@/database/queries/medicines';
import type { RecordReader } from '@/database/RecordReader';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { listSelectableChildren, toChildOption } from '@/screens/care/childOptions';
import { RecentEventsSection } from '@/screens/care/RecentEventsSection';
import type { Child, LocalDate } from '@/types/api';

import { MedicinesSection } from './MedicinesSection';

/** Suggests the first child who has a medicine. */
async function loadChildren(reader: RecordReader, today: LocalDate) {
  const childList = await listSelectableChildren(reader, today);
  const permissions = await listCurrentPermissions(reader, today, null);
  const childWithMedicine = childList.find(({ id }) => permissions.some(({ record }) => record.childId === id));
  return { childList, suggestedChild: childWithMedicine ?? childList[0] };
}

function ChildMedicines({ childList, suggestedChild }: { childList: Child[]; suggestedChild: Child }) {
  const navigation = useAppNavigation();
  const [childId, setChildId] = useState(suggestedChild.id);
  const child = childList.find(({ id }) => id === childId) ?? suggestedChild;
  return (
    <Screen
      variant="form"
      header={<ScreenHeader eyebrow={getChildName(child)} title="Medicines and accidents" onBack={navigation.goBack} />}
    >
      {childList.length > 1 && (
        <ChoiceChips label="Child" options={childList.map(toChildOption)} value={child.id} onChange={setChildId} />
      )}
      <MedicinesSection key={child.id} child={child} />
      <RecentEventsSection child={child} />
    </Screen>
  );
}

export function MedicinesScreen() {
  const navigation = useAppNavigation();
  const { latestData: data, error, retry } = useLiveQuery(loadChildren, useToday());
  if (data?.suggestedChild) {
    return <ChildMedicines childList={data.childList} suggestedChild={data.suggestedChild} />;
  }
  return (
    <Screen variant="form" header={<ScreenHeader title="Medicines and accidents" onBack={navigation.goBack} />}>
      {!data && <QueryFallback error={error} onRetry={retry} />}
      {data && <EmptyState title="No children yet" message="Add a child before recording a medicine." />}
    </Screen>
  );
}
