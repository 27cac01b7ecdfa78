import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { showToast } from '@/components/overlay/toast';
import { logRegularJourney } from '@/database/commands/bookkeeping';
import { listRegularJourneys, type RegularJourneyStatus } from '@/database/queries/bookEntries';
import { formatMiles } from '@/domain/tax/mileage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { SyncMark } from '@/screens/sync/SyncMark';
import { spacing } from '@/styles/tokens';
import type { Id, RegularJourney } from '@/types/api';
import { RegularJourneyDialog } from './RegularJourneyDialog';

function describeJourney({ milesHundredths, todayCount }: RegularJourneyStatus): string {
  const miles = formatMiles(milesHundredths);
  return todayCount === 0 ? miles : `${miles} · ${todayCount} logged today`;
}

export function RegularJourneysCard() {
  const { database } = useWorkspace();
  const today = useToday();
  const { data: journeys } = useLiveQuery(listRegularJourneys, today);
  const [editor, setEditor] = useState<{ journey?: RegularJourney } | null>(null);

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
      <DividedList>
        {journeys?.map((journey) => (
          <ListRow
            key={journey.id}
            title={journey.name}
            subtitle={describeJourney(journey)}
            aria-label={`Edit ${journey.name}, ${describeJourney(journey)}`}
            trailing={<SyncMark recordId={journey.id} />}
            onPress={() => setEditor({ journey })}
            action={
              <Button
                label="Log"
                aria-label={`Log ${journey.name} for today`}
                variant="soft"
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
        onPress={() => setEditor({})}
        style={styles.addButton}
      />
      {editor && <RegularJourneyDialog journey={editor.journey} onClose={() => setEditor(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  addButton: { marginBottom: spacing.md, marginTop: spacing.sm },
});
