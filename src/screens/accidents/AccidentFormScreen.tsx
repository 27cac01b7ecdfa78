import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ToggleField } from '@/components/form/ToggleField';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import type { RecordReader } from '@/database/RecordReader';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import { listSelectableChildren } from '@/screens/care/childOptions';
import type { Accident, Child, Id, LocalDate } from '@/types/api';

import { AccidentFields } from './AccidentFields';
import { BodyAreasCard } from './BodyAreasCard';
import { SERIOUS_TOGGLE_TEXT } from './RegulatorCard';
import { useAccidentForm } from './useAccidentForm';

interface AccidentFormParams {
  /** Without it, the form asks which child. */
  childId?: Id;
  /** An accident of childId to edit. */
  accidentId?: Id;
}

interface FormContext {
  accident: Accident | null;
  childList: Child[];
}

async function loadFormContext(reader: RecordReader, { childId, accidentId }: AccidentFormParams, today: LocalDate) {
  return {
    accident: accidentId ? await reader.find('accident', accidentId) : null,
    childList: childId ? await reader.listByIds('child', [childId]) : await listSelectableChildren(reader, today),
  };
}

function AccidentForm({ accident, childList }: FormContext) {
  const navigation = useAppNavigation();
  const onlyChild = childList.length === 1 ? childList[0] : undefined;
  const { control, save } = useAccidentForm(accident, onlyChild?.id);

  return (
    <Screen
      header={
        <ScreenHeader
          eyebrow={onlyChild && getChildName(onlyChild)}
          title={accident ? 'Edit the record' : 'Record an accident'}
          onBack={navigation.goBack}
        />
      }
      sidePanel={
        <>
          <BodyAreasCard control={control} />
          <Card variant="list">
            <ToggleField control={control} name="isSerious" {...SERIOUS_TOGGLE_TEXT} />
          </Card>
        </>
      }
      footer={
        <Button
          label={accident ? 'Save changes' : 'Save and tell the family'}
          size="large"
          isLoading={save.isRunning}
          onPress={save.run}
        />
      }
    >
      <AccidentFields control={control} childList={childList} />
    </Screen>
  );
}

export function AccidentFormScreen({ route: { params } }: ScreenProps<AccidentFormParams>) {
  const navigation = useAppNavigation();
  const { latestData: context, error, retry } = useLiveQuery(loadFormContext, params, useToday());
  if (context && context.childList.length > 0) {
    return <AccidentForm {...context} />;
  }
  return (
    <Screen header={<ScreenHeader title="Record an accident" onBack={navigation.goBack} />}>
      {!context && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={320} />} />}
      {context && <EmptyState title="No children yet" message="Add a child before recording an accident." />}
    </Screen>
  );
}
