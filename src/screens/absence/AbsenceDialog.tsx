import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { saveAbsence } from '@/database/commands/planner';
import type { NewRecord, RecordWriter } from '@/database/RecordWriter';
import { getChildName } from '@/domain/child/childName';
import { MISSED_DAY_LABELS } from '@/domain/planner/missedDays';
import { buildRangeValues, createAbsenceSchema } from '@/domain/planner/scheduleForms';
import { formatDateRange } from '@/domain/time/formatDate';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { AdjustmentLimitNotice } from '@/screens/contracts/AdjustmentLimitNotice';
import { RemoveRecordButton } from '@/screens/planner/RemoveRecordButton';
import type { Absence, LocalDate } from '@/types/api';

import { ChildSelectField, findOnlyChoice, type ChildChoice } from './ChildSelectField';

const KIND_OPTIONS = (['childSick', 'familyHoliday'] as const).map((value) => ({
  value,
  label: MISSED_DAY_LABELS[value],
}));

interface AbsenceDialogProps {
  /** The children to choose from. With `absence`, only its child. */
  choices: readonly ChildChoice[];
  /** The first day of a new absence. */
  date: LocalDate;
  absence?: Absence;
  onClose: () => void;
}

export function AbsenceDialog({ choices, date, absence, onClose }: AbsenceDialogProps) {
  const { database, membership } = useWorkspace();
  const today = useToday();
  const isParent = membership.role === 'parent';
  const earliestDate = isParent ? today : undefined;
  const child = findOnlyChoice(choices);
  const [loadedAbsence] = useState(absence);
  const form = useForm({
    resolver: zodResolver(createAbsenceSchema(earliestDate)),
    defaultValues: {
      childId: child?.id ?? '',
      kind: absence?.kind ?? (date > today ? 'familyHoliday' : 'childSick'),
      note: absence?.note ?? '',
      ...buildRangeValues(absence ?? { start: date, end: date }),
    },
  });
  const { control } = form;
  const [childId, start, end] = useWatch({ control, name: ['childId', 'start', 'end'] });
  const newTitle = isParent ? 'Report an absence' : 'Mark as away';
  const actionTitle = absence ? 'Edit absence' : newTitle;

  async function save(fields: NewRecord<Absence>) {
    const record = await database.write((writer: RecordWriter) => saveAbsence(writer, fields, loadedAbsence));
    onClose();
    showToast({ message: `Absence saved for ${formatDateRange(record)}` });
  }

  return (
    <FormDialog
      eyebrow={child && actionTitle}
      title={child ? getChildName(child) : actionTitle}
      subtitle={absence?.reportedByName && `Recorded by ${absence.reportedByName}`}
      leading={child && <ChildAvatar child={child} size={56} />}
      width="wide"
      form={form}
      submitLabel={isParent ? 'Tell your childminder' : 'Save'}
      onSubmit={save}
      onClose={onClose}
    >
      <ChildSelectField control={control} name="childId" choices={choices} />
      <ChoiceField control={control} name="kind" label="Reason" options={KIND_OPTIONS} />
      <FieldRow>
        <DateField control={control} name="start" label="First day" minDate={earliestDate} />
        <DateField
          control={control}
          name="end"
          label="Last day (optional)"
          hint="Leave blank for one day."
          minDate={earliestDate}
        />
      </FieldRow>
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        hint={isParent ? undefined : 'Their family sees this too.'}
        multiline
      />
      {!isParent && <AdjustmentLimitNotice childId={childId} dates={[absence?.start, absence?.end, start, end]} />}
      {absence && child && (
        <RemoveRecordButton
          entity="absence"
          recordId={absence.id}
          name={`${child.firstName}’s absence`}
          consequence={`Their bookings on ${formatDateRange(absence)} will count as usual again.`}
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
}
