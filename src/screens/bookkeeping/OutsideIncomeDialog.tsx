import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField } from '@/components/form/TextField';
import { updateTaxYearChoices } from '@/database/commands/bookkeeping';
import { outsideIncomeSchema, type OutsideIncomeForm } from '@/domain/bookkeeping/bookkeepingSchemas';
import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import type { IncomeThreshold } from '@/domain/tax/makingTaxDigital';
import { formatTaxYear } from '@/domain/tax/taxYear';
import { useWorkspace } from '@/hooks/useWorkspace';

export function OutsideIncomeDialog({ thresholds, onClose }: { thresholds: IncomeThreshold[]; onClose: () => void }) {
  const { database } = useWorkspace();
  const form = useForm({
    resolver: zodResolver(outsideIncomeSchema),
    defaultValues: {
      years: thresholds.map(({ incomeTaxYear, outsideIncomePence }) => ({
        taxYear: incomeTaxYear,
        amountPence: outsideIncomePence === 0 ? '' : formatPenceAsDecimal(outsideIncomePence),
      })),
    },
  });

  async function save({ years }: OutsideIncomeForm) {
    await database.write(async (writer) => {
      for (const { taxYear, amountPence } of years) {
        await updateTaxYearChoices(writer, taxYear, { outsideIncomePence: amountPence ?? 0 });
      }
    });
    onClose();
  }

  return (
    <FormDialog
      title="Income that isn’t in Wellies"
      subtitle="Earlier childminding, other self-employment or rent, before expenses. It only affects your start date."
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      {thresholds.map(({ incomeTaxYear, recordedIncomePence }, index) => (
        <MoneyField
          key={incomeTaxYear}
          control={form.control}
          name={`years.${index}.amountPence`}
          label={formatTaxYear(incomeTaxYear)}
          hint={`On top of the ${formatPence(recordedIncomePence)} recorded here.`}
        />
      ))}
    </FormDialog>
  );
}
