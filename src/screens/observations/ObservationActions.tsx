import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { acknowledgeObservation, unshareObservation } from '@/database/commands/observations';
import type { ObservationDetails } from '@/database/queries/observations';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useAuthorship } from './useAuthorship';

/** Renders nothing once the signed-in parent has acknowledged the observation. */
export function AcknowledgeButton({ details: { observation, acknowledgements } }: { details: ObservationDetails }) {
  const { database, user } = useWorkspace();
  const getAuthorship = useAuthorship();
  const acknowledgement = useAsyncAction(() =>
    database.write((writer) => acknowledgeObservation(writer, observation, getAuthorship())),
  );
  if (acknowledgements.some(({ authorUserId }) => authorUserId === user.id)) {
    return null;
  }
  return <Button label="Acknowledge" icon="heart" size="large" onPress={acknowledgement.run} />;
}

export function ChildminderActions({ details: { observation, child } }: { details: ObservationDetails }) {
  const { database } = useWorkspace();
  const navigation = useAppNavigation();
  const unsharing = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Unshare this observation of ${child.firstName}?`,
      message: 'It goes back to being a draft. The family will no longer see its note, photos or comments.',
      confirmLabel: 'Unshare',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => unshareObservation(writer, observation.id));
      showToast({ message: 'Observation unshared' });
    }
  });

  return (
    <Row isWrapping>
      {observation.status === 'shared' && (
        <Button
          label="Unshare"
          icon="eye-off-outline"
          variant="outline"
          onPress={unsharing.run}
          style={styles.button}
        />
      )}
      <Button
        label="Edit"
        aria-label="Edit observation"
        icon="create-outline"
        onPress={() => navigation.navigate('ObservationEditor', { observationIds: [observation.id] })}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
