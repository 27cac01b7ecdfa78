import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { showActionMenu } from '@/components/overlay/actionMenu';
import { showToast } from '@/components/overlay/toast';
import { saveDraftPhoto, saveDraftText, sendMessage } from '@/database/commands/messages';
import { getDraft } from '@/database/queries/messages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { usePhotoPicker } from '@/screens/photos/usePhotoPicker';
import type { ImageSource } from '@/services/device/adapters';
import { runResumablePick } from '@/services/photos/interruptedPick';
import type { ParentChild } from '@/types/api';

import { useMessageOrigin } from './useMessageOrigin';

export function useComposer(child: ParentChild, onSent: () => void) {
  const workspace = useWorkspace();
  const { database } = workspace;
  const getOrigin = useMessageOrigin();
  const { pick, isPicking, deniedSource } = usePhotoPicker();
  const storedDraft = useLiveQuery(getDraft, child.id).data;
  // A text input needs its value in the same render, so edits are held here as well as stored.
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? storedDraft?.text ?? '';
  const photoId = storedDraft?.photoId ?? null;

  // Another screen can show the same thread and change its draft.
  useFocusEffect(useCallback(() => () => setEditedText(undefined), []));

  function setText(nextText: string) {
    setEditedText(nextText);
    // If the write fails, the text stays in the input, and sending reports the storage error.
    database.write((writer) => saveDraftText(writer, child.id, nextText)).catch(() => undefined);
  }

  const addPhoto = useAsyncAction(async (source: ImageSource) => {
    const pendingPick = { ownerEntity: 'message' as const, recordIds: [child.id], ownerId: child.id, maxCount: 1 };
    const [pickedId] = await runResumablePick(workspace, pendingPick, () => pick(source, pendingPick.maxCount));
    if (pickedId) {
      await database.write((writer) => saveDraftPhoto(writer, child.id, pickedId));
    }
  });

  const removePhoto = useAsyncAction(() => database.write((writer) => saveDraftPhoto(writer, child.id, null)));

  function choosePhoto() {
    if (!child.photoConsent) {
      showToast({ message: `Photos are off for ${child.firstName}, as there’s no photo consent.`, isError: true });
      return;
    }
    showActionMenu({
      title: 'Add a photo',
      actions: [
        { label: 'Take a photo', icon: 'camera', onPress: () => addPhoto.run('camera') },
        { label: 'Choose from library', icon: 'images', tone: 'purple', onPress: () => addPhoto.run('library') },
      ],
    });
  }

  const sending = useAsyncAction(
    async () => {
      await database.write((writer) => sendMessage(writer, child.id, { text, photoId }, getOrigin()));
      setEditedText('');
      onSent();
    },
    { errorDisplay: 'inline' },
  );

  return {
    text,
    setText,
    photoId,
    choosePhoto,
    removePhoto: removePhoto.run,
    isPicking,
    deniedSource,
    canSend: !isPicking && (text.trim() !== '' || photoId !== null),
    send: sending.run,
    errorMessage: sending.errorMessage,
  };
}
