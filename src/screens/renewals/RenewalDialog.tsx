import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import type { RecordWriter } from '@/database/RecordWriter';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { REMINDER_DAY_COUNT, renewalSchema, type RenewalForm } from '@/domain/renewal/renewal';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Renewal } from '@/types/api';

interface RenewalDialogProps {
  /** With an id, the renewal to edit; otherwise the initial values of a new one. */
  renewal: Partial<Renewal>;
  onClose: () => void;
}

export function RenewalDialog({ renewal: { id, name = '', dueDate = '' }, onClose }: RenewalDialogProps) {
  const { database } = useWorkspace();
  const form = useForm<RenewalForm>({ defaultValues: { name, dueDate }, resolver: zodResolver(renewalSchema) });

  async function save(values: RenewalForm) {
    await database.write((writer: RecordWriter) =>
      id ? writer.update('renewal', id, pickEditedFields(values, { name, dueDate })) : writer.create('renewal', values),
    );
    showToast({ message: 'Renewal date saved' });
    onClose();
  }

  const remove = useAsyncAction(async (renewalId: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'You won’t be reminded about it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer: RecordWriter) => writer.delete('renewal', renewalId));
      onClose();
    }
  });

  return (
    <FormDialog
      title={id ? name : 'Add a renewal'}
      subtitle={id && 'Renewed it? Enter the next date.'}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField control={form.control} name="name" label="What needs renewing" />
      <DateField
        control={form.control}
        name="dueDate"
        label="Next due"
        hint={`Today reminds you ${REMINDER_DAY_COUNT} days before.`}
      />
      {id && (
        <Button label="Remove this renewal" icon="trash-outline" variant="dangerSoft" onPress={() => remove.run(id)} />
      )}
    </FormDialog>
  );
}
