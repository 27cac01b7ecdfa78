import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { Row } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { SkeletonList } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { toLocalTime } from '@/domain/time/londonTime';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { colors, spacing } from '@/styles/tokens';
import type { LocalDate } from '@/types/api';

import { listTimelineEvents } from './timelineSources';

export const TimelineCard = memo(function TimelineCard({ date }: { date: LocalDate }) {
  const { data: events, error, retry } = useLiveQuery(listTimelineEvents, date);
  return (
    <Card variant="list" title="So far today" style={styles.card}>
      {!events && <QueryFallback error={error} onRetry={retry} skeleton={<SkeletonList rowCount={2} />} />}
      {events?.length === 0 && (
        <Text variant="bodySmall" color={colors.textMuted} style={styles.row}>
          A quiet start. Arrivals and pick-ups will appear here as they happen.
        </Text>
      )}
      <DividedList>
        {events?.map(({ key, occurredAt, text }) => (
          <Row key={key} gap="md" align="flex-start" style={styles.row}>
            <Text variant="label" color={colors.primary} style={styles.time}>
              {toLocalTime(occurredAt)}
            </Text>
            <Text variant="bodySmall" style={styles.text}>
              {text}
            </Text>
          </Row>
        ))}
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  row: { paddingVertical: spacing.md },
  time: { minWidth: 44 },
  text: { flex: 1 },
});
