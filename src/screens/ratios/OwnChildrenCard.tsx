import { useState } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { listOwnChildren } from '@/database/queries/ratios';
import { formatAge } from '@/domain/child/age';
import { formatOwnChildPresence } from '@/domain/ratio/ownChildren';
import { formatDate } from '@/domain/time/formatDate';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';
import { colors } from '@/styles/tokens';
import type { LocalDate, OwnChild } from '@/types/api';

import { OwnChildDialog } from './OwnChildDialog';

function formatAgeOrDueDate(dob: LocalDate, today: LocalDate): string {
  return dob > today ? `Due ${formatDate(dob, 'year')}` : formatAge(dob, today);
}

export function OwnChildrenCard() {
  const today = useToday();
  const { data: ownChildren, error, retry } = useLiveQuery(listOwnChildren);
  const [editor, setEditor] = useState<{ ownChild?: OwnChild }>();

  return (
    <Card title="Your own children">
      <Text variant="bodySmall" color={colors.textMuted}>
        They count in your ratios while they’re with you, but don’t take up a place. Only you see them.
      </Text>
      {!ownChildren && <QueryFallback error={error} onRetry={retry} skeleton={<SkeletonList rowCount={1} />} />}
      {Boolean(ownChildren?.length) && (
        <DividedList>
          {ownChildren?.map((ownChild) => (
            <ListRow
              key={ownChild.id}
              title={ownChild.firstName}
              subtitle={`${formatAgeOrDueDate(ownChild.dob, today)} · ${formatOwnChildPresence(ownChild)}`}
              leading={
                <>
                  <Avatar id={ownChild.id} name={ownChild.firstName} size={40} />
                  <SyncMark recordId={ownChild.id} />
                </>
              }
              onPress={() => setEditor({ ownChild })}
            />
          ))}
        </DividedList>
      )}
      <Button label="Add your own child" icon="add" variant="dashed" onPress={() => setEditor({})} />
      {editor && <OwnChildDialog ownChild={editor.ownChild} onClose={() => setEditor(undefined)} />}
    </Card>
  );
}
