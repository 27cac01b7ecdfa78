import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonList } from '@/components/Skeleton';
import { listCareEvents } from '@/database/queries/careRecords';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child } from '@/types/api';

import { CareRecordRow } from './CareRecordRow';

const RECENT_EVENT_COUNT = 4;

export function RecentEventsSection({ child }: { child: Child }) {
  const navigation = useAppNavigation();
  const { isPhone } = useLayout();
  const canRecord = useWorkspace().membership.role === 'childminder' && !child.archived;
  const { data: events, error, retry } = useLiveQuery(listCareEvents, { childId: child.id }, RECENT_EVENT_COUNT);

  return (
    <Column gap="md">
      <SectionHeader
        title="Accidents and doses"
        action={
          canRecord && (
            <Button
              label={isPhone ? 'Accident' : 'Record an accident'}
              aria-label="Record an accident"
              icon="add"
              variant="soft"
              onPress={() => navigation.navigate('AccidentForm', { childId: child.id })}
            />
          )
        }
      />
      {!events && <QueryFallback error={error} onRetry={retry} skeleton={<SkeletonList rowCount={2} />} />}
      {events && (
        <Card variant="list">
          <DividedList>
            {events.length === 0 && (
              <ListRow
                title="No bumps, no doses"
                subtitle={`Accidents and any medicine that ${child.firstName} is given will be listed here.`}
                leading={<IconTile icon="happy" tone="teal" size={42} />}
              />
            )}
            {events.map((event) => (
              <CareRecordRow key={event.record.id} careRecord={event} />
            ))}
            <ListRow
              title="Full history"
              leading={<IconTile icon="time" tone="grey" size={42} />}
              onPress={() => navigation.navigate('CareLog', { childId: child.id })}
            />
          </DividedList>
        </Card>
      )}
    </Column>
  );
}
