import { useEffect } from 'react';
import { showToast } from '@/components/overlay/toast';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';
import { recoverInterruptedPick } from '@/services/photos/interruptedPick';

/** Reopens the editor if Android destroyed the app while the camera was open. The first screen calls it. */
export function useInterruptedEditorRecovery(): void {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();

  useEffect(() => {
    recoverInterruptedPick(workspace).then(
      (pick) => {
        if (pick) {
          const recoveredPhotos = { observationId: pick.ownerId, photoIds: pick.photoIds };
          navigation.navigate('ObservationEditor', { observationIds: pick.recordIds, recoveredPhotos });
        }
      },
      (error: unknown) => showToast({ message: getErrorMessage(error), isError: true }),
    );
  }, [workspace, navigation]);
}
