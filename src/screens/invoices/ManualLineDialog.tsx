import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField, TextField } from '@/components/form/TextField';
import { ValueRow } from '@/components/ValueRow';
import { CATEGORY_LABELS } from '@/domain/invoice/invoiceLines';
import { manualLineSchema, type ManualLineValues } from '@/domain/invoice/manualLine';
import { formatPence } from '@/domain/money/pence';
import type { InvoiceLine } from '@/types/api';
import { CATEGORY_ICONS } from './InvoiceLineList';

const CATEGORY_OPTIONS = (['food', 'activities', 'consumables', 'other', 'deduction'] as const).map((category) => ({
  value: category,
  label: CATEGORY_LABELS[category],
  icon: CATEGORY_ICONS[category].icon,
}));

interface ManualLineDialogProps {
  initialValues: ManualLineValues;
  onSave: (line: InvoiceLine) => void;
  /** Defined for a line that is already on the draft. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ManualLineDialog({ initialValues, onSave, onRemove, onClose }: ManualLineDialogProps) {
  const form = useForm({
    resolver: zodResolver(manualLineSchema),
    defaultValues: initialValues,
  });
  const { control } = form;
  const previewLine = manualLineSchema.safeParse(useWatch({ control })).data;
  const isHourly = initialValues.unit === 'hours';

  async function saveLine(line: InvoiceLine) {
    onSave(line);
    onClose();
  }

  function removeLine() {
    onRemove?.();
    onClose();
  }

  return (
    <FormDialog
      form={form}
      title={onRemove ? 'Edit line' : 'Add a line'}
      submitLabel={onRemove ? 'Save line' : 'Add line'}
      onSubmit={saveLine}
      onClose={onClose}
    >
      <TextField control={control} name="label" label="Description" />
      <FieldRow minFieldWidth={130}>
        <TextField
          control={control}
          name="quantity"
          label={isHourly ? 'Hours' : 'Quantity'}
          inputMode="decimal"
          selectTextOnFocus
        />
        <MoneyField control={control} name="unitPrice" label={isHourly ? 'Rate per hour' : 'Price each'} />
      </FieldRow>
      <ChoiceField control={control} name="category" label="Counts as" variant="chips" options={CATEGORY_OPTIONS} />
      <ValueRow label="Amount" value={previewLine ? formatPence(previewLine.amountPence) : '–'} />
      {onRemove && <Button label="Remove line" icon="trash-outline" variant="dangerSoft" onPress={removeLine} />}
    </FormDialog>
  );
}
