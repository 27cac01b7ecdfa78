import { useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { MoneyField, TextField } from '@/components/form/TextField';
import { ToggleField } from '@/components/form/ToggleField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { getEarliestDob } from '@/domain/child/childForm';
import { formatPence } from '@/domain/money/pence';
import { isOldEnoughForSchool } from '@/domain/ratio/schoolStartDate';
import { addDays } from '@/domain/time/localDate';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSyncState } from '@/hooks/useSyncState';
import type { ScreenProps } from '@/navigation/routes';
import { SchoolStartField } from '@/screens/ratios/SchoolStartField';
import type { Id, LocalDate } from '@/types/api';

import { BookingFields } from './BookingFields';
import type { ChildFormControl } from './childFormControl';
import { getChildFormData, type ChildFormData } from './childFormQuery';
import { FamilyFields } from './FamilyFields';
import { useChildForm } from './useChildForm';

/** Keeps the first form short for a baby. A typed value stays visible, because it is still validated. */
function NewChildSchoolStartField({ control, today }: { control: ChildFormControl; today: LocalDate }) {
  const [dob, schoolStartDate] = useWatch({ control, name: ['dob', 'schoolStartDate'] });
  const isVisible = schoolStartDate !== '' || isOldEnoughForSchool(dob, today);
  return isVisible && <SchoolStartField control={control} name="schoolStartDate" />;
}

function ChildForm({ stored, otherChildren, defaultRatePence, hasRetainedRecords, hasContract }: ChildFormData) {
  const navigation = useAppNavigation();
  const hasHistory = useSyncState((state) => state.hasHistory);
  const { control, today, termsDialog, loadedChild: child, isSaving, submit, archive, remove } = useChildForm(stored);
  const nameProps = { control, autoCapitalize: 'words', autoCorrect: false } as const;

  const sidePanel = (
    <>
      <Card variant="form" title="Health and consent">
        <TextField
          control={control}
          name="allergies"
          label="Allergies (optional)"
          hint="Shown in red on their card. Leave blank if there are none."
          multiline
        />
        <TextField
          control={control}
          name="medicalNotes"
          label="Medical notes (optional)"
          hint="Only you see these."
          multiline
        />
        <ToggleField
          control={control}
          name="photoConsent"
          label="Photo consent"
          description="Turn on once a parent has agreed to photos in observations and messages."
        />
      </Card>
      {child && (
        <FieldRow>
          {!child.archived && (
            <Button
              label={`Archive ${child.firstName}`}
              icon="archive-outline"
              variant="outline"
              onPress={() => archive(child)}
            />
          )}
          {hasHistory && !hasRetainedRecords && (
            <Button
              label={`Delete ${child.firstName}`}
              icon="trash-outline"
              variant="dangerSoft"
              onPress={() => remove(child)}
            />
          )}
        </FieldRow>
      )}
    </>
  );

  return (
    <Screen
      sidePanel={sidePanel}
      header={<ScreenHeader title={child ? `Edit ${child.firstName}` : 'Add a child'} onBack={navigation.goBack} />}
      footer={<Button label="Save" size="large" isLoading={isSaving} onPress={submit} />}
    >
      <Card variant="form" title="About them">
        <FieldRow>
          <TextField {...nameProps} name="firstName" label="First name" />
          <TextField {...nameProps} name="lastName" label="Last name" />
          <DateField
            control={control}
            name="dob"
            label="Date of birth"
            minDate={getEarliestDob(today)}
            maxDate={addDays(today, -1)}
          />
        </FieldRow>
        {child ? (
          <SchoolStartField control={control} name="schoolStartDate" />
        ) : (
          <NewChildSchoolStartField control={control} today={today} />
        )}
      </Card>
      {hasContract && (
        <Notice
          variant="info"
          message="From the day their contract starts, it sets their days and rate. Change those on the Contract tab."
        />
      )}
      <BookingFields control={control} />
      <FamilyFields control={control} otherChildren={otherChildren} />
      <Card variant="form" title="Fees">
        <MoneyField
          control={control}
          name="ratePenceOverride"
          label="Their own hourly rate (optional)"
          suffix="an hour"
          hint={`Leave blank to use your usual ${formatPence(defaultRatePence)}. Enter 0 for a free place.`}
        />
      </Card>
      {termsDialog}
    </Screen>
  );
}

export function ChildFormScreen({ route: { params } }: ScreenProps<{ childId?: Id }>) {
  const navigation = useAppNavigation();
  const { data, error, retry } = useLiveQuery(getChildFormData, params.childId ?? null);
  if (data) {
    return <ChildForm {...data} />;
  }
  return (
    <Screen header={<ScreenHeader title={params.childId ? 'Edit' : 'Add a child'} onBack={navigation.goBack} />}>
      <QueryFallback error={error} onRetry={retry} />
    </Screen>
  );
}
