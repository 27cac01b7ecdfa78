import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import type { RegisterEntry } from '@/domain/attendance/register';
import { formatWithRelationship } from '@/domain/child/family';
import { listLateArrivals } from '@/domain/planner/lateArrivals';
import { toLocalDate } from '@/domain/time/londonTime';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNow } from '@/hooks/useNow';
import { callContact } from '@/screens/children/callContact';
import { spacing, tileColors } from '@/styles/tokens';
import type { Child, TimeRange } from '@/types/api';

import { AbsenceDialog } from './AbsenceDialog';

interface LateArrivalRowProps {
  entry: RegisterEntry;
  booking: TimeRange;
  onMarkAway: () => void;
}

function LateArrivalRow({ entry: { child, family, usualCollector }, booking, onMarkAway }: LateArrivalRowProps) {
  const navigation = useAppNavigation();
  const contact = [usualCollector, ...family.map(({ guardian }) => guardian)].find((guardian) => guardian?.phone);
  const contactText = contact ? ` · ${formatWithRelationship(contact.name, contact.relationship)}` : '';
  const buttonProps = { variant: 'soft', style: styles.button } as const;
  return (
    <Row isWrapping style={styles.row}>
      <View style={styles.summary}>
        <ListRow
          title={`${child.firstName} hasn’t arrived`}
          subtitle={`Due at ${booking.start}${contactText}`}
          leading={<IconTile icon="alarm" tone="yellow" />}
        />
      </View>
      <Row isWrapping style={styles.buttons}>
        {contact && (
          <Button
            {...buttonProps}
            label="Call"
            aria-label={`Call about ${child.firstName}`}
            icon="call"
            onPress={() => callContact(contact)}
          />
        )}
        <Button
          {...buttonProps}
          label="Message"
          aria-label={`Message about ${child.firstName}`}
          icon="chatbubble"
          onPress={() => navigation.navigate('Thread', { childId: child.id })}
        />
        <Button {...buttonProps} label="Away" aria-label={`Mark ${child.firstName} as away`} onPress={onMarkAway} />
      </Row>
    </Row>
  );
}

/** Renders nothing unless a booked child is late without a recorded absence. */
export function LateArrivalsCard({ entries }: { entries: readonly RegisterEntry[] }) {
  const now = useNow();
  const [absentChild, setAbsentChild] = useState<Child>();
  const rows = listLateArrivals(entries, now).map(({ entry, booking }) => (
    <LateArrivalRow
      key={entry.child.id}
      entry={entry}
      booking={booking}
      onMarkAway={() => setAbsentChild(entry.child)}
    />
  ));

  return (
    <>
      {rows.length > 0 && (
        <Card variant="list" style={styles.card}>
          <DividedList>{rows}</DividedList>
        </Card>
      )}
      {absentChild && (
        <AbsenceDialog choices={[absentChild]} date={toLocalDate(now)} onClose={() => setAbsentChild(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { borderColor: tileColors.yellow },
  row: { paddingVertical: spacing.xs, rowGap: 0 },
  summary: { flexBasis: 220, flexGrow: 100 },
  buttons: { flexGrow: 1, maxWidth: '100%', paddingVertical: spacing.xs },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
