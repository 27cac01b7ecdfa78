import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { addSleepChecks, endOpenNaps, reopenNap } from '@/database/commands/diary';
import { listSleepingChildren, type SleepingChild } from '@/database/queries/diary';
import { findLastCheckTime, getNapMinutes, isCheckDue } from '@/domain/diary/naps';
import { formatDuration } from '@/domain/time/formatDate';
import { toLocalTime } from '@/domain/time/londonTime';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useUndoToast } from '@/screens/attendance/useUndoToast';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { colors, spacing, tones } from '@/styles/tokens';
import type { Id, LocalDate } from '@/types/api';

function useSleepCheck() {
  const { database, adapters } = useWorkspace();
  return useAsyncAction((napIds: Id[]) =>
    database.write((writer) => addSleepChecks(writer, napIds, adapters.clock.getNow())),
  );
}

function SleepingChildRow({ child, nap }: SleepingChild) {
  const { database, adapters } = useWorkspace();
  const now = useNow();
  const showUndoToast = useUndoToast();
  const check = useSleepCheck();
  const lastCheckTime = findLastCheckTime(nap);
  const isDue = isCheckDue(nap, now);
  const wake = useAsyncAction(async () => {
    await database.write((writer) => endOpenNaps(writer, child.id, adapters.clock.getNow()));
    showUndoToast(`${child.firstName} is awake`, `${child.firstName} is still asleep`, (writer) =>
      reopenNap(writer, nap.id),
    );
  });

  return (
    <Row gap="md" isWrapping style={styles.row}>
      <Row gap="md" style={styles.identity}>
        <ChildAvatar child={child} size={44} />
        <View style={styles.text}>
          <Row gap="sm" isWrapping>
            <Text variant="bodyStrong" style={styles.name}>
              {child.firstName}
            </Text>
            {isDue && <Chip label="Check due" tone="yellow" icon="alarm" />}
            {!isDue && lastCheckTime && (
              <Chip label={`Checked ${toLocalTime(lastCheckTime)}`} tone="teal" icon="checkmark-circle" />
            )}
          </Row>
          <Text variant="caption" color={colors.textMuted}>
            {`Since ${toLocalTime(nap.occurredAt)} · ${formatDuration(getNapMinutes(nap, now))}`}
          </Text>
        </View>
      </Row>
      <Row gap="sm" isWrapping style={styles.actions}>
        <Button
          label="Log check"
          aria-label={`Log check for ${child.firstName}`}
          icon="eye"
          variant={isDue ? 'primary' : 'surface'}
          onPress={() => check.run([nap.id])}
          style={styles.button}
        />
        <Button
          label="Awake"
          aria-label={`${child.firstName} is awake`}
          icon="sunny"
          variant="surface"
          onPress={wake.run}
          style={styles.button}
        />
      </Row>
    </Row>
  );
}

/** Renders nothing while nobody is asleep. */
export const SleepingChildrenCard = memo(function SleepingChildrenCard({ today }: { today: LocalDate }) {
  const { data: sleepingChildren = [], error, retry } = useLiveQuery(listSleepingChildren, today);
  const check = useSleepCheck();
  if (error) {
    return <ErrorState onRetry={retry} />;
  }
  if (sleepingChildren.length === 0) {
    return null;
  }
  const napIds = sleepingChildren.map(({ nap }) => nap.id);
  return (
    <Card
      variant="list"
      title="Asleep now"
      action={
        napIds.length > 1 && (
          <Button label="Log all checks" icon="checkmark-done" variant="surface" onPress={() => check.run(napIds)} />
        )
      }
      style={styles.card}
    >
      <DividedList>
        {sleepingChildren.map((sleepingChild) => (
          <SleepingChildRow key={sleepingChild.nap.id} {...sleepingChild} />
        ))}
      </DividedList>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { backgroundColor: tones.purple.fill, borderColor: tones.purple.fill },
  row: { paddingVertical: spacing.sm },
  identity: { flexBasis: 240, flexGrow: 100, flexShrink: 1 },
  text: { flex: 1 },
  name: { flexShrink: 1 },
  actions: { flexGrow: 1, flexShrink: 1 },
  button: { flexGrow: 1 },
});
