import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { FormDialog } from '@/components/form/FormDialog';
import { MoneyField, TextField } from '@/components/form/TextField';
import { showToast } from '@/components/overlay/toast';
import { markInvoicePaid, recordPayment } from '@/database/commands/payments';
import { getBalancePence } from '@/domain/invoice/invoiceStatus';
import { formatPence, formatPenceAsDecimal, parsePence } from '@/domain/money/pence';
import { MANUAL_PAYMENT_METHODS, PAYMENT_METHOD_LABELS } from '@/domain/payment/paymentMethods';
import { createPaymentSchema, type PaymentDetails } from '@/domain/payment/paymentSchema';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Invoice, Pence } from '@/types/api';
import { PAYMENT_METHOD_ICONS } from './paymentIcons';

const METHOD_OPTIONS = MANUAL_PAYMENT_METHODS.map((method) => ({
  value: method,
  label: PAYMENT_METHOD_LABELS[method],
  icon: PAYMENT_METHOD_ICONS[method].icon,
}));

/** `balance` confirms the whole balance; `amount` asks for the amount. */
export type PaymentDialogMode = 'balance' | 'amount';

interface PaymentDialogProps {
  invoice: Invoice;
  mode: PaymentDialogMode;
  onClose: () => void;
}

function describeOutcome(amountPence: Pence | null, balancePence: Pence): string {
  if (amountPence === null || amountPence <= 0) {
    return `${formatPence(balancePence)} is left to pay.`;
  }
  if (amountPence > balancePence) {
    return `${formatPence(amountPence - balancePence)} more than is owed, so that will show as a refund due.`;
  }
  return amountPence === balancePence
    ? 'This pays the invoice in full.'
    : `This leaves ${formatPence(balancePence - amountPence)} to pay.`;
}

export function PaymentDialog({ invoice, mode, onClose }: PaymentDialogProps) {
  const { database } = useWorkspace();
  const today = useToday();
  const balancePence = getBalancePence(invoice);
  const isBalance = mode === 'balance';
  const form = useForm({
    resolver: zodResolver(createPaymentSchema(today)),
    defaultValues: {
      amountPence: isBalance ? formatPenceAsDecimal(balancePence) : '',
      method: 'transfer' as const,
      date: today,
      reference: '',
    },
  });
  const amountText = useWatch({ control: form.control, name: 'amountPence' });

  async function savePayment(details: PaymentDetails) {
    await database.write((writer) => (isBalance ? markInvoicePaid : recordPayment)(writer, invoice.id, details));
    onClose();
    showToast({
      message: isBalance ? `${invoice.number} marked paid` : `${formatPence(details.amountPence)} recorded`,
    });
  }

  return (
    <FormDialog
      eyebrow={invoice.childName}
      title={isBalance ? `Mark ${invoice.number} paid?` : `Record a payment for ${invoice.number}`}
      subtitle={isBalance ? `This records a payment of ${formatPence(balancePence)}.` : undefined}
      width="wide"
      form={form}
      submitLabel={isBalance ? `Mark ${formatPence(balancePence)} paid` : 'Save payment'}
      onSubmit={savePayment}
      onClose={onClose}
    >
      {!isBalance && (
        <MoneyField
          control={form.control}
          name="amountPence"
          label="Amount received"
          hint={describeOutcome(parsePence(amountText), balancePence)}
          autoFocus
        />
      )}
      <ChoiceField control={form.control} name="method" label="Paid by" variant="chips" options={METHOD_OPTIONS} />
      <FieldRow>
        <DateField control={form.control} name="date" label="Date received" maxDate={today} />
        <TextField
          control={form.control}
          name="reference"
          label="Reference (optional)"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
    </FormDialog>
  );
}
