import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { ProgressRing } from '@/components/ProgressRing';
import { Text } from '@/components/Text';
import { countChildrenIn, type RegisterEntry } from '@/domain/attendance/register';
import { listLateArrivals } from '@/domain/planner/lateArrivals';
import { formatCount } from '@/domain/text/formatText';
import { useLayout } from '@/hooks/useLayout';
import { useNow } from '@/hooks/useNow';
import { RatioChip } from '@/screens/ratios/RatioChip';
import { colors, spacing } from '@/styles/tokens';

/** The width below which the text moves under the ring, at the default font scale. */
const MIN_TEXT_WIDTH = 140;

interface HeadCountCardProps {
  entries: readonly RegisterEntry[];
  capacity: number;
}

function formatHeadline(entries: readonly RegisterEntry[]): string {
  const headCount = countChildrenIn(entries);
  if (headCount > 0) {
    return `${formatCount(headCount, 'child', 'children')} in`;
  }
  return entries.some(({ status }) => status.kind === 'out') ? 'Nobody in' : 'Nobody yet';
}

export function HeadCountCard({ entries, capacity }: HeadCountCardProps) {
  const { isPhone } = useLayout();
  const { fontScale } = useWindowDimensions();
  const headCount = countChildrenIn(entries);
  const lateEntries = listLateArrivals(entries, useNow()).map(({ entry }) => entry);
  const expectedCount = entries.filter(
    (entry) => entry.status.kind === 'expected' && !lateEntries.includes(entry),
  ).length;
  const isOverCapacity = headCount > capacity;

  return (
    <Card variant="lead" style={[styles.card, isPhone && styles.phoneCard]}>
      <Row gap="lg" isWrapping>
        <ProgressRing
          progress={headCount / capacity}
          text={`${headCount}/${capacity}`}
          label={`Head count ${headCount} of ${capacity}`}
          color={isOverCapacity ? colors.danger : colors.accent}
          size={isPhone ? 80 : 90}
        />
        <Column gap="xs" style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant="eyebrow">Here now</Text>
          <Text variant="subheading">{formatHeadline(entries)}</Text>
          <Row isWrapping gap="xs">
            {isOverCapacity && <Chip label="Over capacity" tone="red" icon="warning" />}
            {headCount > 0 && <RatioChip />}
            {lateEntries.length > 0 && <Chip label={`${lateEntries.length} not arrived`} tone="red" icon="alarm" />}
            {expectedCount > 0 && <Chip label={`${expectedCount} still to come`} tone="yellow" icon="time" />}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  phoneCard: { paddingVertical: spacing.md },
  text: { flexGrow: 1, flexShrink: 1 },
});
