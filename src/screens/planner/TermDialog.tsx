import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';

import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { saveTerm } from '@/database/commands/planner';
import type { NewRecord, RecordWriter } from '@/database/RecordWriter';
import { termSchema } from '@/domain/planner/scheduleForms';
import { formatDateRange } from '@/domain/time/formatDate';
import { useWorkspace } from '@/hooks/useWorkspace';
import { AdjustmentLimitNotice } from '@/screens/contracts/AdjustmentLimitNotice';
import type { Term } from '@/types/api';

import { RemoveRecordButton } from './RemoveRecordButton';

export function TermDialog({ term, onClose }: { term?: Term; onClose: () => void }) {
  const { database } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(termSchema),
    defaultValues: { name: term?.name ?? '', start: term?.start ?? '', end: term?.end ?? '' },
  });
  const { control } = form;
  const [start, end] = useWatch({ control, name: ['start', 'end'] });

  async function save(fields: NewRecord<Term>) {
    const { name } = await database.write((writer: RecordWriter) => saveTerm(writer, fields, term));
    onClose();
    showToast({ message: `${name} saved` });
  }

  return (
    <FormDialog
      title={term ? 'Edit term dates' : 'Add term dates'}
      subtitle="Add the weeks before and after half term separately, so that it counts as a holiday."
      width="wide"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" placeholder="Spring 1, Summer 2…" />
      <FieldRow>
        <DateField control={control} name="start" label="First day" />
        <DateField control={control} name="end" label="Last day" />
      </FieldRow>
      <AdjustmentLimitNotice childId={null} dates={[term?.start, term?.end, start, end]} />
      {term && (
        <RemoveRecordButton
          entity="term"
          recordId={term.id}
          name={term.name}
          consequence={`${formatDateRange(term)} will count as a school holiday, for bookings and for funded hours.`}
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
}
