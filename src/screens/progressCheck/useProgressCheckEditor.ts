import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { showToast } from '@/components/overlay/toast';
import { saveProgressCheck } from '@/database/commands/progressChecks';
import type { ChildProgressCheck } from '@/database/queries/progressChecks';
import {
  buildBlankForm,
  pickValidChanges,
  progressCheckDraftSchema,
  progressCheckSharingSchema,
  type ProgressCheckForm,
} from '@/domain/progressCheck/progressCheck';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { confirmDiscard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useDraftAutosave } from '@/screens/observations/useDraftAutosave';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { ProgressCheckStatus } from '@/types/api';

export function useProgressCheckEditor({ child, check }: ChildProgressCheck) {
  const { database } = useWorkspace();
  const navigation = useAppNavigation();
  const today = useToday();
  const [savedValues, setSavedValues] = useState(() =>
    check ? progressCheckDraftSchema.parse(check) : buildBlankForm(today),
  );
  const form = useForm<ProgressCheckForm>({
    defaultValues: savedValues,
    mode: 'onChange',
    resolver: zodResolver(progressCheckSharingSchema),
  });
  const values = useWatch({ control: form.control }) as ProgressCheckForm;
  const changes = pickValidChanges(savedValues, values);
  const hasChanges = Object.keys(changes).length > 0;
  const isValidDraft = progressCheckDraftSchema.safeParse(values).success;

  async function save(status?: ProgressCheckStatus): Promise<void> {
    await database.write((writer) =>
      saveProgressCheck(writer, child.id, { ...changes, ...(status && { status }) }, today),
    );
    setSavedValues((previousValues) => ({ ...previousValues, ...changes }));
  }

  /** Returns false, after showing the error, if the write failed. */
  async function saveDraft(): Promise<boolean> {
    try {
      await save();
      return true;
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return false;
    }
  }

  useDraftAutosave(hasChanges ? JSON.stringify(changes) : null, saveDraft);

  usePreventRemove(hasChanges || !isValidDraft, async ({ data }) => {
    const isSaved = (!hasChanges || (await saveDraft())) && isValidDraft;
    if (await confirmDiscard(!isSaved)) {
      navigation.dispatch(data.action);
    }
  });

  const share = useAsyncAction(() =>
    form.handleSubmit(async () => {
      await save('shared');
      showToast({ message: `Shared with ${child.firstName}’s family` });
    })(),
  );

  const markDoneElsewhere = useAsyncAction(() => save('doneElsewhere'));

  return { form, isSaved: check !== null && !hasChanges && isValidDraft, share, markDoneElsewhere };
}
