import { useState } from 'react';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { deleteDrafts } from '@/database/commands/observations';
import { appendPhotos, MAX_PHOTO_COUNT, type ObservationEntry } from '@/domain/observation/observationForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { usePhotoPicker } from '@/screens/photos/usePhotoPicker';
import type { ImageSource } from '@/services/device/adapters';
import { runResumablePick } from '@/services/photos/interruptedPick';
import type { Child, Id } from '@/types/api';
import type { ObservationEditorState } from './useObservationEditor';

/** Changes which children the note is for, and each one's photos. */
export function useEditorEntries({ mode, form, writeDraft }: ObservationEditorState) {
  const workspace = useWorkspace();
  const { pick, deniedSource } = usePhotoPicker();
  const [lastPickObservationId, setLastPickObservationId] = useState<Id>();
  const getEntries = () => form.getValues('entries');
  const setEntries = (entries: ObservationEntry[]) => form.setValue('entries', entries, { shouldValidate: true });

  const toggleChild = useAsyncAction(async (child: Child) => {
    const entry = getEntries().find(({ childId }) => childId === child.id);
    if (!entry) {
      setEntries([...getEntries(), { childId: child.id, observationId: workspace.adapters.createId(), photoIds: [] }]);
      return;
    }
    const isConfirmed =
      entry.photoIds.length === 0 ||
      (await requestConfirmation({
        title: `Take ${child.firstName} off this observation?`,
        message: `The photos you added for ${child.firstName} will be removed too.`,
        confirmLabel: 'Remove',
        isDestructive: true,
      }));
    if (isConfirmed) {
      setEntries(getEntries().filter(({ childId }) => childId !== child.id));
      await workspace.database.write((writer) => deleteDrafts(writer, [entry.observationId]));
    }
  });

  const addPhotos = useAsyncAction(async ({ observationId, photoIds }: ObservationEntry, source: ImageSource) => {
    setLastPickObservationId(observationId);
    // Android may destroy the app while the camera is open, so the draft is stored first.
    if (mode !== 'shared' && !(await writeDraft())) {
      return;
    }
    const maxCount = MAX_PHOTO_COUNT - photoIds.length;
    const pendingPick = {
      ownerEntity: 'observation' as const,
      recordIds: getEntries().map((entry) => entry.observationId),
      ownerId: observationId,
      unsavedValues: mode === 'shared' ? form.getValues() : undefined,
      maxCount,
    };
    const newPhotoIds = await runResumablePick(workspace, pendingPick, () => pick(source, maxCount));
    setEntries(appendPhotos(getEntries(), observationId, newPhotoIds));
  });

  function removePhoto(photoId: Id): void {
    setEntries(getEntries().map((entry) => ({ ...entry, photoIds: entry.photoIds.filter((id) => id !== photoId) })));
  }

  return {
    deniedSource,
    lastPickObservationId,
    isPicking: addPhotos.isRunning,
    toggleChild: toggleChild.run,
    addPhotos: addPhotos.run,
    removePhoto,
  };
}
