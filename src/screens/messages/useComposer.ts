import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { showActionMenu } from '@/components/overlay/actionMenu';
import { showToast } from '@/components/overlay/toast';
import { saveDraftText, sendMessage } from '@/database/commands/messages';
import { getDraftText } from '@/database/queries/messages';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { usePhotoPicker } from '@/screens/photos/usePhotoPicker';
import type { ImageSource } from '@/services/device/adapters';
import type { Id, ParentChild } from '@/types/api';

import { useMessageOrigin } from './useMessageOrigin';

export function useComposer(child: ParentChild, onSent: () => void) {
  const { database } = useWorkspace();
  const getOrigin = useMessageOrigin();
  const { pick, isPicking, deniedSource } = usePhotoPicker();
  const [photoId, setPhotoId] = useState<Id | null>(null);
  const storedText = useLiveQuery(getDraftText, child.id).data;
  // A text input needs its value in the same render, so edits are held here as well as stored.
  const [editedText, setEditedText] = useState<string>();
  const text = editedText ?? storedText ?? '';

  // Another screen can show the same thread and change its draft.
  useFocusEffect(useCallback(() => () => setEditedText(undefined), []));

  function setText(nextText: string) {
    setEditedText(nextText);
    // If the write fails, the text stays in the input, and sending reports the storage error.
    database.write((writer) => saveDraftText(writer, child.id, nextText)).catch(() => undefined);
  }

  async function pickPhoto(source: ImageSource) {
    const [pickedId] = await pick(source, 1);
    setPhotoId((currentId) => pickedId ?? currentId);
  }

  function choosePhoto() {
    if (!child.photoConsent) {
      showToast({ message: `Photos are off for ${child.firstName}, as there’s no photo consent.`, isError: true });
      return;
    }
    showActionMenu({
      title: 'Add a photo',
      actions: [
        { label: 'Take a photo', icon: 'camera', onPress: () => pickPhoto('camera') },
        { label: 'Choose from library', icon: 'images', tone: 'purple', onPress: () => pickPhoto('library') },
      ],
    });
  }

  const sending = useAsyncAction(
    async () => {
      await database.write((writer) => sendMessage(writer, child.id, { text, photoId }, getOrigin()));
      setEditedText('');
      setPhotoId(null);
      onSent();
    },
    { errorDisplay: 'inline' },
  );

  return {
    text,
    setText,
    photoId,
    choosePhoto,
    removePhoto: () => setPhotoId(null),
    isPicking,
    deniedSource,
    canSend: !isPicking && (text.trim() !== '' || photoId !== null),
    send: sending.run,
    errorMessage: sending.errorMessage,
  };
}
