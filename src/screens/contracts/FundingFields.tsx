import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { StepperField } from '@/components/form/StepperField';
import { MoneyField, TextField } from '@/components/form/TextField';
import type { Option } from '@/components/option';
import { STRETCHED_WEEK_LIMITS, type SchemeHours } from '@/domain/contract/contractForm';
import { FUNDED_WEEK_COUNT, getWeeklyHundredths } from '@/domain/contract/funding';
import { formatHundredths } from '@/domain/money/pence';
import type { FundingWeeks } from '@/types/api';
import type { ContractForm } from './contractFormControl';

const SCHEME_OPTIONS: Option<SchemeHours>[] = [
  { value: 0, label: 'None' },
  { value: 15, label: '15 hours' },
  { value: 30, label: '30 hours' },
];

const WEEKS_OPTIONS: Option<FundingWeeks>[] = [
  { value: 'term', label: 'Term time' },
  { value: 'all', label: 'Stretched' },
];

const TERM_TIME_HINT = `Every week in your term dates is funded. Councils usually pay for ${FUNDED_WEEK_COUNT} a year.`;

/** Fills in the weekly hours whenever the scheme changes, and leaves a figure that the user typed alone until then. */
function useSchemeHours({ watch, getValues, setValue }: ContractForm) {
  useEffect(() => {
    const subscription = watch((_, { name }) => {
      if (name !== 'schemeHours' && name !== 'fundingWeeks' && name !== 'stretchedWeekCount') {
        return;
      }
      const { schemeHours, fundingWeeks, stretchedWeekCount } = getValues();
      const weekCount = fundingWeeks === 'term' ? FUNDED_WEEK_COUNT : Number(stretchedWeekCount);
      if (schemeHours > 0 && weekCount >= FUNDED_WEEK_COUNT) {
        setValue('weeklyHours', formatHundredths(getWeeklyHundredths(schemeHours, weekCount)));
      }
    });
    return subscription.unsubscribe;
  }, [watch, getValues, setValue]);
}

export function FundingFields({ form }: { form: ContractForm }) {
  const { control } = form;
  const [schemeHours, fundingWeeks] = useWatch({ control, name: ['schemeHours', 'fundingWeeks'] });
  useSchemeHours(form);

  return (
    <Card title="Funded hours">
      <ChoiceField control={control} name="schemeHours" label="Funding" isLabelHidden options={SCHEME_OPTIONS} />
      {schemeHours > 0 && (
        <>
          <ChoiceField
            control={control}
            name="fundingWeeks"
            label="When it’s used"
            hint={fundingWeeks === 'term' ? TERM_TIME_HINT : undefined}
            options={WEEKS_OPTIONS}
          />
          <FieldRow>
            {fundingWeeks === 'all' && (
              <StepperField
                control={control}
                name="stretchedWeekCount"
                label="Weeks a year"
                hint="Every week that you’re open is funded, so enter that number."
                limits={STRETCHED_WEEK_LIMITS}
              />
            )}
            <TextField
              control={control}
              name="weeklyHours"
              label="Funded hours a week"
              inputMode="decimal"
              hint="A guide, from England’s schemes. Change it to match your council."
            />
          </FieldRow>
          <FieldRow>
            <TextField control={control} name="code" label="11-digit code (optional)" inputMode="numeric" />
            <DateField
              control={control}
              name="reconfirmBy"
              label="Reconfirm by (optional)"
              hint="Today reminds you three weeks ahead."
            />
          </FieldRow>
          <MoneyField
            control={control}
            name="councilRatePence"
            label="Council’s rate (optional)"
            suffix="an hour"
            hint="Only you see this. It gives your expected income each term."
          />
        </>
      )}
    </Card>
  );
}
