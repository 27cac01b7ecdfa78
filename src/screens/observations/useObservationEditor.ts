import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { deleteDrafts, saveObservations } from '@/database/commands/observations';
import {
  createDraftSchema,
  createSharingSchema,
  isBlankForm,
  type ObservationForm,
} from '@/domain/observation/observationForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { ObservationStatus } from '@/types/api';
import { useDraftAutosave } from './useDraftAutosave';

export interface EditorStart {
  /** A shared observation is saved only on request, so that parents never see a half-typed edit. */
  mode: 'new' | 'draft' | 'shared';
  storedValues: ObservationForm;
  /** storedValues with any photos that were recovered after a restart. */
  initialValues: ObservationForm;
}

export type ObservationEditorState = ReturnType<typeof useObservationEditor>;

export function useObservationEditor({ mode, storedValues, initialValues }: EditorStart) {
  const { database, adapters } = useWorkspace();
  const navigation = useAppNavigation();
  const today = useToday();
  const form = useForm<ObservationForm>({
    defaultValues: initialValues,
    mode: 'onChange',
    resolver: zodResolver(createSharingSchema(today)),
  });
  const values = useWatch({ control: form.control }) as ObservationForm;
  const [savedJson, setSavedJson] = useState(JSON.stringify(storedValues));
  const lastSavedValues = useRef(storedValues);
  const isClosing = useRef(false);
  const valuesJson = JSON.stringify(values);
  const isChanged = valuesJson !== savedJson;
  const isBlank = isBlankForm(values);
  const parseDraft = () => createDraftSchema(today).safeParse(form.getValues());
  const canAutosave = mode !== 'shared' && !isBlank && parseDraft().success;
  const observationIds = values.entries.map((entry) => entry.observationId);

  async function writeValues(validValues: ObservationForm, status?: ObservationStatus): Promise<void> {
    const writtenJson = JSON.stringify(form.getValues());
    const now = adapters.clock.getNow().toISOString();
    await database.write((writer) => saveObservations(writer, validValues, lastSavedValues.current, now, status));
    lastSavedValues.current = validValues;
    setSavedJson(writtenJson);
  }

  /** Returns false, and shows the fields' errors, if the form is not a valid draft. */
  async function writeDraft(): Promise<boolean> {
    const { data: draft, error } = parseDraft();
    if (!draft) {
      const fieldNames = error.issues.map((issue) => issue.path[0] as keyof ObservationForm);
      await form.trigger(fieldNames, { shouldFocus: true });
      return false;
    }
    await writeValues(draft);
    return true;
  }

  function showError(error: unknown): false {
    showToast({ message: getErrorMessage(error), isError: true });
    return false;
  }

  function closeEditor(message: string): void {
    isClosing.current = true;
    showToast({ message });
    navigation.goBack();
  }

  /** Saves what can be saved, and returns whether the editor may close. */
  async function prepareToLeave(): Promise<boolean> {
    if (mode === 'new' && isBlank) {
      await database.write((writer) => deleteDrafts(writer, observationIds));
      return true;
    }
    const isSaved = !isChanged || (canAutosave && (await writeDraft().catch(showError)));
    return confirmDiscard(!isSaved);
  }

  useDraftAutosave(canAutosave && isChanged ? valuesJson : null, () => {
    if (!isClosing.current) {
      writeDraft().catch(showError);
    }
  });

  usePreventRemove(true, async ({ data }) => {
    if (isClosing.current || (await prepareToLeave().catch(() => true))) {
      isClosing.current = true;
      navigation.dispatch(data.action);
    }
  });

  const saveDraft = useAsyncAction(async () => {
    if (await writeDraft()) {
      closeEditor(observationIds.length > 1 ? `${observationIds.length} drafts saved` : 'Draft saved');
    }
  });

  const share = useAsyncAction(() =>
    form.handleSubmit(async (validValues) => {
      // Saving an edit must not share again what another device has unshared.
      await writeValues(validValues, mode === 'shared' ? undefined : 'shared');
      closeEditor(mode === 'shared' ? 'Changes saved' : 'Shared with parents');
    })(),
  );

  const deleteDraft = useAsyncAction(async (childNames: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete this draft about ${childNames}?`,
      message: 'Its note, photos and any comments will be deleted. This can’t be undone.',
      confirmLabel: 'Delete draft',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => deleteDrafts(writer, observationIds));
      closeEditor('Draft deleted');
    }
  });

  const isDraftStored = mode !== 'shared' && !isChanged && (mode === 'draft' || !isBlank);
  return { mode, form, values, today, canAutosave, isDraftStored, writeDraft, saveDraft, share, deleteDraft };
}
