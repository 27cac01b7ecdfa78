import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { DividedList } from '@/components/DividedList';
import { ErrorState } from '@/components/ErrorState';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { TimeField } from '@/components/form/TimeField';
import { IconTile } from '@/components/IconTile';
import type { Option } from '@/components/option';
import { Dialog } from '@/components/overlay/Dialog';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listDiaryCandidates } from '@/database/queries/diary';
import { formatChildGroup } from '@/domain/diary/describeDiary';
import type { DiaryActivity } from '@/domain/diary/diaryForm';
import { KIND_LABELS, MEAL_LABELS } from '@/domain/diary/diaryLabels';
import { formatRelativeDate } from '@/domain/time/formatDate';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { DiaryKind, Id } from '@/types/api';

import { DiaryChildRow } from './DiaryChildRow';
import { DIARY_ICONS } from './diaryIcons';
import { useDiaryForm, type DiaryFormOptions } from './useDiaryForm';

const MEAL_OPTIONS = Object.entries(MEAL_LABELS).map(([value, label]) => ({ value, label })) as Option<DiaryActivity>[];
const FOOD_OPTIONS: Option<DiaryActivity>[] = [...MEAL_OPTIONS, { value: 'bottle', label: KIND_LABELS.bottle }];

const QUESTIONS: Record<DiaryKind, string> = {
  meal: 'How much did they eat?',
  bottle: 'How much did they drink?',
  nap: 'Who’s having a sleep?',
  nappy: 'Who did you change?',
};

function DiaryFormDialog({ candidates: latestCandidates, ...options }: DiaryFormOptions) {
  // The form's rows are matched by index, so sync must not reorder the list while the dialog is open.
  const [candidates] = useState(latestCandidates);
  const { date, entry, onClose } = options;
  const { form, activity, kind, selectedNames, changeActivity, save, remove } = useDiaryForm({
    ...options,
    candidates,
  });
  const { control } = form;
  const today = useToday();
  const { isPhone } = useLayout();
  const isGroup = candidates.length > 1;
  const [areAllShown, setAreAllShown] = useState(!candidates.some(({ hasAttended }) => hasAttended));
  const hasActivityChoice = kind === 'meal' || (kind === 'bottle' && !entry);
  const groupLabel = selectedNames.length > 0 ? `Save for ${formatChildGroup(selectedNames)}` : 'Choose a child';

  return (
    <FormDialog
      title={entry ? `Edit ${KIND_LABELS[kind].toLowerCase()}` : KIND_LABELS[kind]}
      subtitle={isGroup ? QUESTIONS[kind] : formatRelativeDate(date, today)}
      leading={<IconTile {...DIARY_ICONS[kind]} size={52} />}
      width="wide"
      form={form}
      submitLabel={isGroup ? groupLabel : 'Save'}
      isSubmitDisabled={selectedNames.length === 0}
      onSubmit={save}
      onClose={onClose}
    >
      {hasActivityChoice && (
        <SegmentedControl
          label="Which meal"
          options={entry ? MEAL_OPTIONS : FOOD_OPTIONS}
          value={activity}
          onChange={changeActivity}
          columnCount={isPhone && !entry ? 3 : undefined}
        />
      )}
      <View>
        <DividedList>
          {candidates.map(
            (candidate, index) =>
              (areAllShown || candidate.hasAttended) && (
                <DiaryChildRow
                  key={candidate.child.id}
                  control={control}
                  index={index}
                  candidate={candidate}
                  kind={kind}
                  isSelectable={isGroup}
                />
              ),
          )}
          {!areAllShown && candidates.some(({ hasAttended }) => !hasAttended) && (
            <Button label="Show the other children" variant="text" onPress={() => setAreAllShown(true)} />
          )}
        </DividedList>
      </View>
      <FieldRow minFieldWidth={150}>
        <TimeField control={control} name="time" label={kind === 'nap' ? 'Fell asleep' : 'Time'} />
        {kind === 'nap' && (
          <TimeField
            control={control}
            name="endTime"
            label="Woke up"
            hint={date === today ? 'Blank while asleep' : undefined}
          />
        )}
        <TextField
          control={control}
          name="note"
          label={kind === 'meal' ? 'On the menu' : 'Note'}
          placeholder="Optional"
          hint={selectedNames.length > 1 ? 'Each family sees this' : undefined}
        />
      </FieldRow>
      {entry && (
        <Button
          label="Remove from the diary"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => remove.run(entry)}
        />
      )}
    </FormDialog>
  );
}

interface DiaryDialogProps extends Omit<DiaryFormOptions, 'candidates'> {
  /** Limits the form to one child. */
  childId?: Id;
}

export function DiaryDialog({ childId, ...options }: DiaryDialogProps) {
  const { data: candidates, error, retry } = useLiveQuery(listDiaryCandidates, options.date, childId ?? null);
  if (error) {
    return (
      <Dialog title={KIND_LABELS[options.kind]} onClose={options.onClose}>
        <ErrorState onRetry={retry} />
      </Dialog>
    );
  }
  return candidates ? <DiaryFormDialog {...options} candidates={candidates} /> : null;
}
