import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { archiveChild, deleteChild, saveChild } from '@/database/commands/children';
import type { RecordWriter } from '@/database/RecordWriter';
import { getChildTermsChange } from '@/domain/attendance/termsChange';
import {
  buildChildFormValues,
  createChildFormSchema,
  type ChildFormOutput,
  type StoredChild,
} from '@/domain/child/childForm';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useTermsOffer } from '@/screens/attendance/useTermsOffer';
import { useDeleteChildPhotos } from '@/screens/photos/useDeleteChildPhotos';
import type { Child } from '@/types/api';

import { selectChild } from '../childSelection';

export function useChildForm(stored: StoredChild | null) {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const today = useToday();
  // Edits are measured against the records as they were when the form opened, whatever sync delivers later.
  const [loaded] = useState(stored);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: buildChildFormValues(loaded),
    resolver: zodResolver(createChildFormSchema(today, loaded?.child.dob)),
  });
  const { allowRemoval } = useUnsavedChangesGuard(formState.isDirty);
  const { offerTermsChange, termsDialog } = useTermsOffer();
  const photoDeletion = useDeleteChildPhotos();

  const saving = useAsyncAction(async (values: ChildFormOutput) => {
    const child = await database.write((writer: RecordWriter) => saveChild(writer, values, loaded));
    allowRemoval();
    showToast({ message: loaded ? `${child.firstName}’s details saved` : `${child.firstName} added` });
    if (loaded?.child.photoConsent && !child.photoConsent) {
      await photoDeletion.run(child);
    }
    if (loaded) {
      await offerTermsChange(getChildTermsChange(loaded.child, child));
    } else {
      // The next contract or contact is then added to this child, and not to the one who was selected before.
      selectChild(child.id);
    }
    navigation.goBack();
  });

  const archiving = useAsyncAction(async (child: Child) => {
    const isConfirmed = await requestConfirmation({
      title: `Archive ${getChildName(child)}?`,
      message: `${child.firstName} will leave Today and your list of children. Their records are kept, you can still invoice them, and you can restore them at any time.${formState.isDirty ? ' Your unsaved changes here will be dropped.' : ''}`,
      confirmLabel: 'Archive',
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => archiveChild(writer, child.id, today));
      allowRemoval();
      showToast({ message: `${child.firstName} archived` });
      navigation.popToTop();
    }
  });

  const deleting = useAsyncAction(async (child: Child) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${getChildName(child)}?`,
      message: `Everything you’ve saved about ${child.firstName} will be deleted, including observations, photos and messages that the family has seen. This can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => deleteChild(writer, child.id));
      allowRemoval();
      showToast({ message: `${child.firstName} deleted` });
      navigation.popToTop();
    }
  });

  return {
    control,
    today,
    termsDialog,
    loadedChild: loaded?.child,
    isSaving: saving.isRunning,
    submit: handleSubmit(saving.run),
    archive: archiving.run,
    remove: deleting.run,
  };
}
