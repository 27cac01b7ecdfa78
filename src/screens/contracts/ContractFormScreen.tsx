import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryFallback';
import { getChild } from '@/database/queries/children';
import { getSetting } from '@/database/queries/setting';
import type { RecordReader } from '@/database/RecordReader';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLayout } from '@/hooks/useLayout';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/routes';
import type { Id } from '@/types/api';
import { AdjustmentLimitNotice } from './AdjustmentLimitNotice';
import { ContractFields } from './ContractFields';
import { ContractPreview, WeekTotalRow } from './ContractPreview';
import { useContractForm, type ContractFormData } from './useContractForm';

async function loadFormData(reader: RecordReader, childId: Id, contractId: Id | null) {
  return {
    child: await getChild(reader, childId),
    defaultRatePence: (await getSetting(reader)).defaultRatePence,
    contract: contractId === null ? null : await reader.find('contract', contractId),
  };
}

function getTitle({ contract, isChange }: ContractFormData): string {
  if (!contract) {
    return 'New contract';
  }
  return isChange ? 'New terms' : 'Correct contract';
}

function ContractEditor(props: ContractFormData) {
  const navigation = useAppNavigation();
  const { hasTwoPanes } = useLayout();
  // The form keeps its purpose, whatever sync delivers later.
  const [data] = useState(props);
  const { form, isSaving, submit, remove } = useContractForm(data);
  const { child, contract, isChange } = data;
  const correctedContract = isChange ? null : contract;
  const today = useToday();
  const [startsOn, endsOn] = useWatch({ control: form.control, name: ['startsOn', 'endsOn'] });

  return (
    <Screen
      header={<ScreenHeader eyebrow={getChildName(child)} title={getTitle(data)} onBack={navigation.goBack} />}
      sidePanel={<ContractPreview form={form} childId={child.id} />}
      footer={
        <Column gap="md">
          {!hasTwoPanes && <WeekTotalRow form={form} childId={child.id} />}
          <Button label="Save contract" size="large" isLoading={isSaving} onPress={submit} />
        </Column>
      }
    >
      {correctedContract && (
        <Notice
          variant="info"
          message="A correction applies from the first day. Days that you’ve invoiced are adjusted on the next invoice."
        />
      )}
      <AdjustmentLimitNotice childId={child.id} dates={[correctedContract?.startsOn, startsOn, endsOn || today]} />
      <ContractFields form={form} isChange={isChange} />
      {correctedContract && (
        <Button
          label="Delete contract"
          icon="trash-outline"
          variant="dangerSoft"
          onPress={() => remove(correctedContract)}
        />
      )}
    </Screen>
  );
}

/** Starts a child's first contract, corrects contractId or, with isChange, starts the contract that follows it. */
export function ContractFormScreen({ route }: ScreenProps<{ childId: Id; contractId?: Id; isChange?: boolean }>) {
  const { childId, contractId = null, isChange = false } = route.params;
  const navigation = useAppNavigation();
  const { data, error, retry } = useLiveQuery(loadFormData, childId, contractId);
  if (data) {
    return <ContractEditor {...data} isChange={isChange} />;
  }
  return (
    <Screen header={<ScreenHeader title="Contract" onBack={navigation.goBack} />}>
      <QueryFallback error={error} onRetry={retry} />
    </Screen>
  );
}
