import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { TextField } from '@/components/form/TextField';
import { updateTaxYearChoices } from '@/database/commands/bookkeeping';
import { householdOverridesSchema } from '@/domain/bookkeeping/bookkeepingSchemas';
import type { Books, TaxYearChoices } from '@/domain/bookkeeping/books';
import { FIGURE_LABELS } from '@/domain/bookkeeping/describeFigure';
import { getHouseholdShares } from '@/domain/tax/householdShares';
import { formatTaxYear } from '@/domain/tax/taxYear';
import { useWorkspace } from '@/hooks/useWorkspace';

export function HouseholdSharesDialog({ books, onClose }: { books: Books; onClose: () => void }) {
  const { database } = useWorkspace();
  const { taxYear, choices, registerWeeklyHours } = books;
  const form = useForm({
    resolver: zodResolver(householdOverridesSchema),
    defaultValues: {
      weeklyHours: String(choices.weeklyHours ?? ''),
      heatingPercent: String(choices.heatingPercent ?? ''),
      housingPercent: String(choices.housingPercent ?? ''),
    },
  });
  const hoursText = useWatch({ control: form.control, name: 'weeklyHours' });
  const typedHours = householdOverridesSchema.shape.weeklyHours.safeParse(hoursText).data;
  const tableShares = getHouseholdShares(typedHours ?? registerWeeklyHours);

  async function save(changes: Partial<TaxYearChoices>) {
    await database.write((writer) => updateTaxYearChoices(writer, taxYear, changes));
    onClose();
  }

  return (
    <FormDialog
      eyebrow={`Tax year ${formatTaxYear(taxYear)}`}
      title="Use your own figures"
      subtitle="Leave a box empty and Wellies works it out."
      width="wide"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="weeklyHours"
        label="Hours a week"
        suffix="hours"
        inputMode="numeric"
        hint={`Your register shows ${registerWeeklyHours}.`}
      />
      <FieldRow>
        <TextField
          control={form.control}
          name="heatingPercent"
          label={FIGURE_LABELS.heating}
          suffix="%"
          inputMode="numeric"
          hint={`Those hours give ${tableShares.heatingPercent}%.`}
        />
        <TextField
          control={form.control}
          name="housingPercent"
          label={FIGURE_LABELS.housing}
          suffix="%"
          inputMode="numeric"
          hint={`Those hours give ${tableShares.housingPercent}%.`}
        />
      </FieldRow>
    </FormDialog>
  );
}
