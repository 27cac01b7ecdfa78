import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/overlay/toast';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { logRegularJourney } from '@/database/commands/bookkeeping';
import { listRegularJourneys, type RegularJourneyStatus } from '@/database/queries/bookEntries';
import { formatMiles } from '@/domain/tax/mileage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { SyncMark } from '@/screens/sync/SyncMark';
import { sizes, spacing } from '@/styles/tokens';
import type { Id, RegularJourney } from '@/types/api';

function describeJourney({ milesHundredths, todayCount }: RegularJourneyStatus): string {
  const miles = formatMiles(milesHundredths);
  return todayCount === 0 ? miles : `${miles} · ${todayCount} logged today`;
}

/** onEdit receives no journey when the user adds one. */
export function RegularJourneysCard({ onEdit }: { onEdit: (journey?: RegularJourney) => void }) {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: journeys, error, retry } = useLiveQuery(listRegularJourneys, today);

  const undo = useAsyncAction((journeyId: Id) => database.write((writer) => writer.delete('journey', journeyId)));
  const logJourney = useAsyncAction(async (journey: RegularJourney) => {
    const { id } = await database.write((writer) => logRegularJourney(writer, journey, today));
    showToast({
      message: `${journey.name}: ${formatMiles(journey.milesHundredths)} logged`,
      action: { label: 'Undo', onPress: () => undo.run(id) },
    });
  });

  return (
    <Card variant="list" title="Regular journeys">
      {!journeys && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={sizes.touchTarget} />} />}
      <DividedList>
        {journeys?.map((journey) => (
          <ListRow
            key={journey.id}
            title={journey.name}
            subtitle={describeJourney(journey)}
            aria-label={`Edit ${journey.name}, ${describeJourney(journey)}`}
            leading={<IconTile icon="car" tone="lime" />}
            trailing={<SyncMark recordId={journey.id} />}
            onPress={() => onEdit(journey)}
            action={
              <Button
                label="Log"
                aria-label={`Log ${journey.name} for today`}
                icon="add"
                variant="text"
                onPress={() => logJourney.run(journey)}
              />
            }
          />
        ))}
      </DividedList>
      <Button
        label="Add a regular journey"
        icon="add"
        variant="dashed"
        onPress={() => onEdit()}
        style={styles.addButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { marginBottom: spacing.md, marginTop: spacing.sm },
});
