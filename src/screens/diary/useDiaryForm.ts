import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { showToast } from '@/components/overlay/toast';
import { addDiaryEntries, editDiaryEntry, removeDiaryEntries } from '@/database/commands/diary';
import { formatChildGroup } from '@/domain/diary/describeDiary';
import {
  buildEditForm,
  buildNewForm,
  createDiarySchema,
  getActivityKind,
  isPreselected,
  type DiaryActivity,
  type DiaryCandidate,
  type NewDiaryEntry,
} from '@/domain/diary/diaryForm';
import { getEntryTitle } from '@/domain/diary/diaryLabels';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useUndoToast } from '@/screens/attendance/useUndoToast';
import type { DiaryEntry, DiaryKind, LocalDate } from '@/types/api';

const PAST_DAY_DEFAULT_TIME = '12:00';

export interface DiaryFormOptions {
  kind: DiaryKind;
  date: LocalDate;
  /** The entry to edit. Without it, the form adds entries. */
  entry?: DiaryEntry;
  candidates: DiaryCandidate[];
  onClose: () => void;
}

export function useDiaryForm({ kind: initialKind, date, entry, candidates, onClose }: DiaryFormOptions) {
  const { database, adapters } = useWorkspace();
  const showUndoToast = useUndoToast();
  const getNow = () => adapters.clock.getNow();
  const defaultTime = date === toLocalDate(getNow()) ? toLocalTime(getNow()) : PAST_DAY_DEFAULT_TIME;
  const form = useForm({
    defaultValues: entry ? buildEditForm(entry) : buildNewForm(initialKind, candidates, date, defaultTime),
    resolver: zodResolver(createDiarySchema(date, getNow)),
  });
  const [activity, rows] = useWatch({ control: form.control, name: ['activity', 'rows'] });
  const kind = getActivityKind(activity);
  const selectedNames = candidates.filter((_, index) => rows[index]?.isSelected).map(({ child }) => child.firstName);

  /** A meal and a bottle suit different children, so changing between them selects afresh. */
  function changeActivity(newActivity: DiaryActivity) {
    const newKind = getActivityKind(newActivity);
    form.setValue('activity', newActivity, { shouldDirty: true });
    if (newKind !== kind && candidates.length > 1) {
      candidates.forEach((candidate, index) =>
        form.setValue(`rows.${index}.isSelected`, isPreselected(candidate, newKind, date)),
      );
    }
  }

  async function addEntries(newEntries: NewDiaryEntry[]) {
    const addedEntries = await database.write((writer) => addDiaryEntries(writer, newEntries));
    const entryIds = addedEntries.map(({ id }) => id);
    const title = kind === 'nappy' ? 'Nappy' : addedEntries.map(getEntryTitle)[0];
    showUndoToast(`${title} saved for ${formatChildGroup(selectedNames)}`, 'Removed from the diary', (writer) =>
      removeDiaryEntries(writer, entryIds),
    );
  }

  async function save(newEntries: NewDiaryEntry[]) {
    const [editedEntry] = newEntries;
    if (entry && editedEntry) {
      await database.write((writer) => editDiaryEntry(writer, entry, editedEntry));
      showToast({ message: 'Changes saved' });
    } else {
      await addEntries(newEntries);
    }
    onClose();
  }

  const remove = useAsyncAction(async ({ id, ...fields }: DiaryEntry) => {
    await database.write((writer) => removeDiaryEntries(writer, [id]));
    onClose();
    // The server never reuses the id of a deleted record, so undoing creates a copy.
    showUndoToast(`${getEntryTitle({ id, ...fields })} removed`, 'Back in the diary', (writer) =>
      addDiaryEntries(writer, [fields]),
    );
  });

  return { form, activity, kind, selectedNames, changeActivity, save, remove };
}
