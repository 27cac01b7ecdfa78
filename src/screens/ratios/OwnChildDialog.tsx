import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { DateField } from '@/components/form/DateField';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Column } from '@/components/layout/Stack';
import { showToast } from '@/components/overlay/toast';
import { saveOwnChild } from '@/database/commands/planner';
import type { RecordWriter } from '@/database/RecordWriter';
import { buildOwnChildValues, ownChildSchema } from '@/domain/ratio/ownChildren';
import { useWorkspace } from '@/hooks/useWorkspace';
import { WeeklyTimesFields } from '@/screens/children/form/WeeklyTimesFields';
import { RemoveRecordButton } from '@/screens/planner/RemoveRecordButton';
import type { OwnChild } from '@/types/api';

import { SchoolStartField } from './SchoolStartField';

export function OwnChildDialog({ ownChild, onClose }: { ownChild?: OwnChild; onClose: () => void }) {
  const { database } = useWorkspace();
  const form = useForm({ resolver: zodResolver(ownChildSchema), defaultValues: buildOwnChildValues(ownChild) });
  const { control } = form;
  const isAlwaysPresent = useWatch({ control, name: 'isAlwaysPresent' });

  async function save(fields: z.output<typeof ownChildSchema>) {
    const { firstName } = await database.write((writer: RecordWriter) => saveOwnChild(writer, fields, ownChild));
    onClose();
    showToast({ message: `${firstName} saved` });
  }

  return (
    <FormDialog
      title={ownChild ? `Edit ${ownChild.firstName}` : 'Add your own child'}
      width="wide"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FieldRow>
        <TextField control={control} name="firstName" label="First name" autoCapitalize="words" autoCorrect={false} />
        <DateField control={control} name="dob" label="Date of birth or due date" />
      </FieldRow>
      <SchoolStartField control={control} name="schoolStartDate" />
      <ToggleField control={control} name="isAlwaysPresent" label="With me whenever I’m working" />
      {/* Hidden times would still be validated, so invalid ones stay in view. */}
      {(!isAlwaysPresent || form.formState.errors.bookings) && (
        <>
          <FieldFrame label="When they’re with you">
            <Column gap="md">
              <WeeklyTimesFields control={control} />
            </Column>
          </FieldFrame>
          <ToggleField
            control={control}
            name="isPresentInHolidays"
            label="Home all day in school holidays"
            description="Any day outside the term dates in your Planner."
          />
        </>
      )}
      {ownChild && (
        <RemoveRecordButton
          entity="ownChild"
          recordId={ownChild.id}
          name={ownChild.firstName}
          consequence="They’ll no longer count in your ratios."
          onRemoved={onClose}
        />
      )}
    </FormDialog>
  );
}
