import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { findChild } from '@/database/queries/children';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { ScreenProps } from '@/navigation/routes';
import { MedicinesSection } from '@/screens/medicines/MedicinesSection';
import type { Id } from '@/types/api';

import { RecentEventsSection } from './RecentEventsSection';

export function ParentCareScreen({ route: { params } }: ScreenProps<{ childId: Id }>) {
  const navigation = useAppNavigation();
  const { data: child, error, retry } = useLiveQuery(findChild, params.childId);
  return (
    <Screen
      variant="form"
      header={
        <ScreenHeader
          eyebrow={child ? getChildName(child) : undefined}
          title="Medicines and accidents"
          onBack={navigation.goBack}
        />
      }
    >
      {child === undefined && <QueryFallback error={error} onRetry={retry} />}
      {child === null && <EmptyState title="This child’s records are no longer shared with you" />}
      {child && <MedicinesSection child={child} />}
      {child && <RecentEventsSection child={child} />}
    </Screen>
  );
}
