import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';

import { showToast } from '@/components/overlay/toast';
import { editAccident, recordAccident } from '@/database/commands/accidents';
import {
  createAccidentSchema,
  getBlankAccidentValues,
  toAccidentValues,
  type AccidentDetails,
  type AccidentFormValues,
} from '@/domain/accident/accidentForm';
import { useAdapters } from '@/hooks/useAdapters';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useSyncState';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Accident, Id } from '@/types/api';

export type AccidentControl = Control<AccidentFormValues, unknown, AccidentDetails>;

/** Edits accident or, if it is null, records a new one. */
export function useAccidentForm(accident: Accident | null, childId: Id | undefined) {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const { clock } = useAdapters();
  const isOnline = useIsOnline();
  const [loadedAccident] = useState(accident);
  const { control, formState, handleSubmit } = useForm<AccidentFormValues, unknown, AccidentDetails>({
    resolver: zodResolver(createAccidentSchema(() => clock.getNow())),
    defaultValues: accident ? toAccidentValues(accident) : getBlankAccidentValues(childId, clock.getNow()),
  });
  const { allowRemoval } = useUnsavedChangesGuard(formState.isDirty);

  async function saveNewAccident(details: AccidentDetails) {
    const { id } = await database.write((writer) => recordAccident(writer, details, clock.getNow()));
    allowRemoval();
    navigation.dispatch(StackActions.replace('CareRecord', { entity: 'accident', recordId: id }));
    showToast({
      message: isOnline
        ? 'Saved. We’re telling the family.'
        : 'Saved. The family will be told when you’re back online.',
    });
  }

  async function saveEdit(loaded: Accident, details: AccidentDetails) {
    const outcome = await database.write((writer) => editAccident(writer, loaded, details, clock.getNow()));
    allowRemoval();
    navigation.goBack();
    showToast({
      message:
        outcome === 'updated'
          ? 'Changes saved'
          : 'This had just been signed, so your changes were added as a correction.',
    });
  }

  const save = useAsyncAction(
    handleSubmit((details) =>
      accident && loadedAccident ? saveEdit(loadedAccident, details) : saveNewAccident(details),
    ),
  );
  return { control, save };
}
