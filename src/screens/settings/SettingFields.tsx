import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldRow } from '@/components/form/FieldRow';
import { StepperField } from '@/components/form/StepperField';
import { MoneyField, TextField } from '@/components/form/TextField';
import { NATION_NAMES, NATIONS } from '@/domain/setting/nations';
import type {
  bankDetailsSchema,
  cardPaymentsSchema,
  contactSchema,
  ratesSchema,
  settingDetailsSchema,
} from '@/domain/setting/settingSchemas';
import { useLayout } from '@/hooks/useLayout';
import { SCHEMA_LIMITS } from '@/types/schemaLimits';

// Each group needs a FormProvider whose values include the fields of its schema.

const NATION_OPTIONS = NATIONS.map((nation) => ({ value: nation, label: NATION_NAMES[nation] }));

export function SettingDetailFields() {
  const { control } = useFormContext<z.input<typeof settingDetailsSchema>>();
  const { isPhone } = useLayout();
  return (
    <>
      <FieldRow>
        <TextField control={control} name="name" label="Setting name" autoCapitalize="words" />
        <TextField control={control} name="ownerName" label="Your name" autoCapitalize="words" autoComplete="name" />
      </FieldRow>
      <ChoiceField
        control={control}
        name="nation"
        label="Where you’re registered"
        options={NATION_OPTIONS}
        columnCount={isPhone ? 2 : undefined}
      />
      <FieldRow>
        <TextField
          control={control}
          name="regNumber"
          label="Registration number"
          hint="Optional. Shown on invoices."
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <StepperField
          control={control}
          name="capacity"
          label="Capacity"
          hint="The most children you have at once."
          limits={SCHEMA_LIMITS.Capacity}
        />
      </FieldRow>
    </>
  );
}

export function RateFields() {
  const { control } = useFormContext<z.input<typeof ratesSchema>>();
  return (
    <FieldRow minFieldWidth={160}>
      <MoneyField
        control={control}
        name="defaultRatePence"
        label="Hourly rate"
        hint="A child can have their own rate."
      />
      <MoneyField
        control={control}
        name="lateFeePence"
        label="Late pick-up fee"
        hint="When over 10 minutes late. 0 for none."
      />
      <TextField
        control={control}
        name="paymentTermsDays"
        label="Payment terms"
        suffix="days"
        hint="How long parents have to pay an invoice."
        inputMode="numeric"
        selectTextOnFocus
      />
    </FieldRow>
  );
}

export function ContactFields() {
  const { control } = useFormContext<z.input<typeof contactSchema>>();
  return (
    <>
      <TextField
        control={control}
        name="address"
        label="Address"
        multiline
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField control={control} name="phone" label="Phone" icon="call-outline" inputMode="tel" autoComplete="tel" />
    </>
  );
}

export function BankDetailFields() {
  const { control } = useFormContext<z.input<typeof bankDetailsSchema>>();
  return (
    <>
      <TextField control={control} name="bankAccountName" label="Name on the account" autoCapitalize="words" />
      <FieldRow minFieldWidth={150}>
        <TextField control={control} name="bankSortCode" label="Sort code" hint="6 digits." inputMode="numeric" />
        <TextField
          control={control}
          name="bankAccountNumber"
          label="Account number"
          hint="8 digits."
          inputMode="numeric"
        />
      </FieldRow>
    </>
  );
}

export function CardPaymentFields() {
  const { control } = useFormContext<z.input<typeof cardPaymentsSchema>>();
  return (
    <TextField
      control={control}
      name="merchantId"
      label="Merchant ID"
      hint="From your card provider. Leave it blank to turn card payments off."
      autoCapitalize="none"
      autoCorrect={false}
    />
  );
}
