import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField } from '@/components/form/TextField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Dialog } from '@/components/overlay/Dialog';
import { QueryFallback } from '@/components/QueryFallback';
import { getSetting } from '@/database/queries/setting';
import { formatPenceAsDecimal } from '@/domain/money/pence';
import { createEnquirySchema, type EnquiryValues } from '@/domain/planner/enquiryForm';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { WeeklyTimesFields } from '@/screens/children/form/WeeklyTimesFields';
import { SchoolStartField } from '@/screens/ratios/SchoolStartField';
import type { Pence } from '@/types/api';

import { EnquiryResult } from './EnquiryResult';

function EnquiryHeader() {
  return <ScreenHeader eyebrow="Planner" title="Can I take this child?" onBack={useAppNavigation().goBack} />;
}

/** On a tablet the answer follows the form as it changes. On a phone, it opens over the form. */
function EnquiryForm({ defaultRatePence }: { defaultRatePence: Pence }) {
  const { isPhone } = useLayout();
  const today = useToday();
  const schema = createEnquirySchema(today);
  const defaultValues: EnquiryValues = {
    dob: '',
    schoolStartDate: '',
    requestedStart: '',
    bookings: [],
    ratePence: formatPenceAsDecimal(defaultRatePence),
  };
  const { control, handleSubmit } = useForm({ resolver: zodResolver(schema), defaultValues });
  const enquiry = schema.safeParse(useWatch({ control })).data;
  const [isAnswerOpen, setIsAnswerOpen] = useState(false);
  const closeAnswer = () => setIsAnswerOpen(false);
  const result = enquiry && <EnquiryResult enquiry={enquiry} today={today} />;

  const submit = handleSubmit(() => {
    Keyboard.dismiss();
    setIsAnswerOpen(isPhone);
  });

  return (
    <Screen
      header={<EnquiryHeader />}
      sidePanel={
        !isPhone && (
          <Card variant="lead">
            {result ?? (
              <EmptyState
                isCompact
                title="Let’s find a space"
                message="Add their birthday and days. Wellies allows for birthdays, school starts and contracts that end."
              />
            )}
          </Card>
        )
      }
      footer={(isPhone || !enquiry) && <Button label="Find a space" icon="search" size="large" onPress={submit} />}
    >
      <Card title="About them">
        <FieldRow>
          <DateField control={control} name="dob" label="Date of birth or due date" />
          <DateField control={control} name="requestedStart" label="Would like to start (optional)" minDate={today} />
        </FieldRow>
        <SchoolStartField control={control} name="schoolStartDate" />
      </Card>
      <Card title="Hours asked for">
        <WeeklyTimesFields control={control} />
        <MoneyField control={control} name="ratePence" label="Hourly rate" suffix="an hour" />
      </Card>
      {isAnswerOpen && isPhone && (
        <Dialog
          title="Your answer"
          onClose={closeAnswer}
          footer={<Button label="Change details" variant="soft" onPress={closeAnswer} />}
        >
          {result}
        </Dialog>
      )}
    </Screen>
  );
}

export function EnquiryScreen() {
  const { data: setting, error, retry } = useLiveQuery(getSetting);
  if (setting) {
    return <EnquiryForm defaultRatePence={setting.defaultRatePence} />;
  }
  return (
    <Screen header={<EnquiryHeader />}>
      <QueryFallback error={error} onRetry={retry} />
    </Screen>
  );
}
