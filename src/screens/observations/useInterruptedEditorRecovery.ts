import { useEffect } from 'react';
import { showToast } from '@/components/overlay/toast';
import { saveDraftPhoto } from '@/database/commands/messages';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';
import { recoverInterruptedPick } from '@/services/photos/interruptedPick';

/** Reopens the editor if Android destroyed the app while the camera was open. The first screen calls it. */
export function useInterruptedEditorRecovery(): void {
  const workspace = useWorkspace();
  const navigation = useAppNavigation();

  useEffect(() => {
    async function reopenEditor() {
      const pick = await recoverInterruptedPick(workspace);
      if (pick?.ownerEntity === 'message') {
        const [photoId] = pick.photoIds;
        if (photoId) {
          await workspace.database.write((writer) => saveDraftPhoto(writer, pick.ownerId, photoId));
        }
        navigation.navigate('Thread', { childId: pick.ownerId });
      } else if (pick?.ownerEntity === 'expense') {
        const recoveredValues = { ...pick.values, photoId: pick.photoIds[0] ?? null };
        navigation.navigate('ExpenseEditor', { expenseId: pick.expenseId, recoveredValues });
      } else if (pick) {
        const recoveredPhotos = { observationId: pick.ownerId, photoIds: pick.photoIds };
        navigation.navigate('ObservationEditor', {
          observationIds: pick.recordIds,
          recoveredValues: pick.unsavedValues,
          recoveredPhotos,
        });
      }
    }

    reopenEditor().catch((error: unknown) => showToast({ message: getErrorMessage(error), isError: true }));
  }, [workspace, navigation]);
}
