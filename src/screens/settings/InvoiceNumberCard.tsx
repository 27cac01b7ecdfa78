import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { TextField } from '@/components/form/TextField';
import { createNextNumberSchema, formatInvoiceNumber } from '@/domain/invoice/invoiceNumber';

import { SettingCard } from './SettingCard';
import { SettingLoader } from './SettingLoader';

function NextNumberField() {
  const { control } = useFormContext<z.input<ReturnType<typeof createNextNumberSchema>>>();
  return (
    <TextField
      control={control}
      name="nextNumber"
      label="Next invoice number"
      hint="It can only go up, so that no number is used twice."
      keyboardType="number-pad"
    />
  );
}

export function InvoiceNumberCard() {
  return (
    <SettingLoader>
      {({ invoiceCounter }) => (
        <SettingCard
          title="Invoice numbering"
          description="Moving from paper or another app? Carry on from your last number."
          rows={{ 'Next invoice': formatInvoiceNumber(invoiceCounter + 1) }}
          schema={createNextNumberSchema(invoiceCounter)}
          defaultValues={{ nextNumber: String(invoiceCounter + 1) }}
          fields={<NextNumberField />}
        />
      )}
    </SettingLoader>
  );
}
