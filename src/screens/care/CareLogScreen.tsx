import { useState } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { CardRow } from '@/components/layout/CardRow';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listCareEvents } from '@/database/queries/careRecords';
import { findChild } from '@/database/queries/children';
import { listPastPermissions } from '@/database/queries/medicines';
import type { RecordReader } from '@/database/RecordReader';
import type { CareEvent, PermissionRecord } from '@/domain/care/careRecord';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import type { ScreenProps } from '@/navigation/routes';
import type { Id, LocalDate } from '@/types/api';

import { CareRecordRow } from './CareRecordRow';

const VIEW_OPTIONS = [
  { value: 'events', label: 'Accidents and doses' },
  { value: 'permissions', label: 'Past permissions' },
] as const;

type LogView = (typeof VIEW_OPTIONS)[number]['value'];

const EMPTY_STATES: Record<LogView, { title: string; message: string }> = {
  events: { title: 'No bumps, no doses', message: 'Every accident and every dose of medicine is kept here.' },
  permissions: { title: 'No past permissions', message: 'A permission moves here when it ends or is withdrawn.' },
};

function listLogRecords(
  reader: RecordReader,
  { view, childId, today }: { view: LogView; childId: Id; today: LocalDate },
  limit: number,
): Promise<(CareEvent | PermissionRecord)[]> {
  return view === 'events'
    ? listCareEvents(reader, { childId }, limit)
    : listPastPermissions(reader, { childId, today }, limit);
}

/** A child's whole history, for either role. */
export function CareLogScreen({ route: { params } }: ScreenProps<{ childId: Id }>) {
  const navigation = useAppNavigation();
  const [view, setView] = useState<LogView>('events');
  const child = useLiveQuery(findChild, params.childId).data;
  const log = usePagedQuery(listLogRecords, { view, childId: params.childId, today: useToday() });

  return (
    <Screen
      variant="narrowFixed"
      header={
        <ScreenHeader eyebrow={child ? getChildName(child) : undefined} title="History" onBack={navigation.goBack} />
      }
    >
      <SegmentedControl role="tab" label="History" options={VIEW_OPTIONS} value={view} onChange={setView} />
      {log.error ? (
        <ErrorState onRetry={log.retry} />
      ) : (
        <PagedList
          items={log.data}
          getKey={({ record }) => record.id}
          renderItem={(careRecord, index) => (
            <CardRow index={index} rowCount={log.data?.length ?? 0}>
              <CareRecordRow careRecord={careRecord} />
            </CardRow>
          )}
          separator="divider"
          onEndReached={log.loadMore}
          emptyState={<EmptyState isCompact {...EMPTY_STATES[view]} />}
        />
      )}
    </Screen>
  );
}
