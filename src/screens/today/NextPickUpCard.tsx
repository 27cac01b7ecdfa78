import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { findNextPickUp, type RegisterEntry } from '@/domain/attendance/register';
import { formatWithRelationship } from '@/domain/child/family';
import { toLocalTime } from '@/domain/time/londonTime';
import { useNow } from '@/hooks/useNow';
import { callContact } from '@/screens/children/callContact';
import { spacing } from '@/styles/tokens';

/** Renders nothing unless a child who is in has a booked end. */
export function NextPickUpCard({ entries }: { entries: readonly RegisterEntry[] }) {
  const now = useNow();
  const pickUp = findNextPickUp(entries);
  if (!pickUp) {
    return null;
  }
  const { child, usualCollector: collector } = pickUp.entry;
  const isOverdue = toLocalTime(now) > pickUp.time;

  return (
    <Card style={styles.card}>
      <ListRow
        title={
          isOverdue
            ? `${child.firstName}’s pick-up was due at ${pickUp.time}`
            : `Next pick-up: ${child.firstName} at ${pickUp.time}`
        }
        subtitle={collector && `Usually ${formatWithRelationship(collector.name, collector.relationship)}`}
        leading={isOverdue ? <IconTile icon="time" tone="yellow" /> : <IconTile icon="arrow-forward" tone="purple" />}
        action={
          collector?.phone ? (
            <Button
              label="Call"
              aria-label={`Call ${collector.name}`}
              icon="call"
              variant="soft"
              onPress={() => callContact(collector)}
            />
          ) : undefined
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.sm },
});
