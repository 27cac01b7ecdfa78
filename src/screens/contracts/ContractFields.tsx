import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField, TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import type { Option } from '@/components/option';
import { Text } from '@/components/Text';
import type { HolidayPattern } from '@/domain/contract/contractForm';
import { WeeklyTimesFields } from '@/screens/children/form/WeeklyTimesFields';
import { colors } from '@/styles/tokens';
import { MISSED_DAY_CHARGES } from './missedDayCharges';
import type { ContractForm } from './contractFormControl';
import { FundingFields } from './FundingFields';

const HOLIDAY_OPTIONS: Option<HolidayPattern>[] = [
  { value: 'same', label: 'Same days' },
  { value: 'different', label: 'Different' },
  { value: 'none', label: 'Not booked' },
];

export function ContractFields({ form, isChange }: { form: ContractForm; isChange: boolean }) {
  const { control } = form;
  const holidayPattern = useWatch({ control, name: 'holidayPattern' });

  return (
    <>
      <Card title="Dates and rate">
        <FieldRow minFieldWidth={180}>
          <DateField
            control={control}
            name="startsOn"
            label="First day"
            hint={isChange ? 'Earlier days keep the old terms.' : 'The first day to bill this way.'}
          />
          <DateField control={control} name="endsOn" label="Last day (optional)" />
          <MoneyField control={control} name="ratePence" label="Hourly rate" />
        </FieldRow>
      </Card>
      <Card title={holidayPattern === 'same' ? 'Booked days' : 'Booked days in term time'}>
        <WeeklyTimesFields control={control} />
        <ChoiceField control={control} name="holidayPattern" label="In school holidays" options={HOLIDAY_OPTIONS} />
      </Card>
      {holidayPattern === 'different' && (
        <Card title="Booked days in school holidays">
          <WeeklyTimesFields control={control} name="holidayBookings" labelPrefix="Holiday " />
        </Card>
      )}
      <FundingFields form={form} />
      <Card title="Daily extras">
        <Text variant="bodySmall" color={colors.textMuted}>
          Charged for each booked day, unless it’s missed. Invoices list them separately.
        </Text>
        <FieldRow>
          <MoneyField control={control} name="foodPencePerDay" label="Food (optional)" suffix="a day" />
          <MoneyField control={control} name="consumablesPencePerDay" label="Consumables (optional)" suffix="a day" />
        </FieldRow>
      </Card>
      <Card title="Missed days">
        <Text variant="bodySmall" color={colors.textMuted}>
          How much of your rate do you charge when a booked day is missed?
        </Text>
        <FieldRow minFieldWidth={130}>
          {MISSED_DAY_CHARGES.map(({ kind, label }) => (
            <TextField
              key={kind}
              control={control}
              name={`chargePercent.${kind}`}
              label={label}
              inputMode="numeric"
              suffix="%"
              selectTextOnFocus
            />
          ))}
        </FieldRow>
      </Card>
      <Card>
        <ToggleField
          control={control}
          name="hasEqualPayments"
          label="Equal monthly payments"
          description="Spreads the year’s cost over 12 months. Any difference is settled in the last month, or on leaving."
        />
      </Card>
    </>
  );
}
