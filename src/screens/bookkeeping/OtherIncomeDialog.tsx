import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField, TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { showToast } from '@/components/overlay/toast';
import { saveOtherIncome } from '@/database/commands/bookkeeping';
import { createOtherIncomeSchema } from '@/domain/bookkeeping/bookkeepingSchemas';
import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { OtherIncome } from '@/types/api';
import { useRecordDeletion } from './useRecordDeletion';

export function OtherIncomeDialog({ income, onClose }: { income?: OtherIncome; onClose: () => void }) {
  const { database } = useWorkspace();
  const today = useToday();
  const deletion = useRecordDeletion('otherIncome', onClose);
  const form = useForm({
    resolver: zodResolver(createOtherIncomeSchema(today)),
    defaultValues: {
      amountPence: income ? formatPenceAsDecimal(income.amountPence) : '',
      date: income?.date ?? today,
      description: income?.description ?? '',
      isForChildcare: income?.isForChildcare ?? false,
    },
  });

  async function save(fields: Omit<OtherIncome, 'id'>) {
    await database.write((writer) => saveOtherIncome(writer, fields, income));
    onClose();
    showToast({ message: `${formatPence(fields.amountPence)} of income saved` });
  }

  return (
    <FormDialog
      title={income ? 'Edit other income' : 'Add other income'}
      subtitle="Invoice payments and council funding are counted for you."
      width="wide"
      form={form}
      submitLabel="Save income"
      onSubmit={save}
      onClose={onClose}
    >
      <FieldRow>
        <MoneyField control={form.control} name="amountPence" label="Amount received" autoFocus={!income} />
        <DateField control={form.control} name="date" label="Date received" maxDate={today} />
      </FieldRow>
      <TextField
        control={form.control}
        name="description"
        label="What was it for?"
        placeholder="A grant, a milk refund…"
      />
      <ToggleField
        control={form.control}
        name="isForChildcare"
        label="This paid for childcare"
        description="Such as fees from before you used Wellies. It counts towards wear and tear."
      />
      {income && (
        <Button
          label="Delete this income"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => deletion.run(income.id, income.description)}
        />
      )}
    </FormDialog>
  );
}
