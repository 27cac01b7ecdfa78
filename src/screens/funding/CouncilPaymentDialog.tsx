import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { DateField } from '@/components/form/DateField';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField, TextField } from '@/components/form/TextField';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import type { RecordWriter } from '@/database/RecordWriter';
import { createCouncilPaymentSchema, type CouncilPaymentDetails } from '@/domain/contract/councilPaymentSchema';
import type { FundingTerm } from '@/domain/contract/funding';
import { formatPence, formatPenceAsDecimal } from '@/domain/money/pence';
import { pickEditedFields } from '@/domain/pickEditedFields';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { CouncilPayment } from '@/types/api';

interface CouncilPaymentDialogProps {
  term: FundingTerm;
  /** Undefined for a new payment. */
  payment?: CouncilPayment;
  onClose: () => void;
}

export function CouncilPaymentDialog({ term, payment, onClose }: CouncilPaymentDialogProps) {
  const { database } = useWorkspace();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createCouncilPaymentSchema(today)),
    defaultValues: {
      amountPence: payment ? formatPenceAsDecimal(payment.amountPence) : '',
      date: payment?.date ?? today,
      reference: payment?.reference ?? '',
    },
  });

  async function savePayment(details: CouncilPaymentDetails) {
    await database.write((writer: RecordWriter) =>
      payment
        ? writer.update('councilPayment', payment.id, pickEditedFields(details, payment))
        : writer.create('councilPayment', { ...details, termStart: term.start }),
    );
    onClose();
    showToast({ message: `${formatPence(details.amountPence)} recorded` });
  }

  const removal = useAsyncAction(async ({ id, amountPence }: CouncilPayment) => {
    const title = `Remove this ${formatPence(amountPence)} payment?`;
    if (
      await requestConfirmation({
        title,
        message: 'It will no longer count as income.',
        confirmLabel: 'Remove',
        isDestructive: true,
      })
    ) {
      await database.write((writer: RecordWriter) => writer.delete('councilPayment', id));
      onClose();
    }
  });

  return (
    <FormDialog
      eyebrow={term.name}
      title="Council payment"
      form={form}
      submitLabel="Save payment"
      onSubmit={savePayment}
      onClose={onClose}
    >
      <MoneyField control={form.control} name="amountPence" label="Amount received" autoFocus={!payment} />
      <DateField control={form.control} name="date" label="Date received" maxDate={today} />
      <TextField control={form.control} name="reference" label="Reference (optional)" autoCorrect={false} />
      {payment && (
        <Button label="Remove payment" icon="trash-outline" variant="dangerSoft" onPress={() => removal.run(payment)} />
      )}
    </FormDialog>
  );
}
