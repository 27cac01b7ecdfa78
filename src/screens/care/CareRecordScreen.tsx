import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/DividedList';
import { EmptyState } from '@/components/EmptyState';
import { IconTile } from '@/components/IconTile';
import { FieldRow } from '@/components/form/FieldRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Column, Row } from '@/components/layout/Stack';
import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { findCareRecord } from '@/database/queries/careRecords';
import { findChild } from '@/database/queries/children';
import type { RecordReader } from '@/database/RecordReader';
import type { CareRecord } from '@/domain/care/careRecord';
import { getCareTitle, getKindLabel, listCareDetails } from '@/domain/care/describeCareRecord';
import { getChildName } from '@/domain/child/childName';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { ScreenProps } from '@/navigation/routes';
import { BodyMap } from '@/screens/accidents/BodyMap';
import { RegulatorCard } from '@/screens/accidents/RegulatorCard';
import { DoseWarnings } from '@/screens/medicines/DoseWarnings';
import { WithdrawalNotice } from '@/screens/medicines/WithdrawalNotice';
import { SyncMark } from '@/screens/sync/SyncMark';
import type { Id, SignableEntity } from '@/types/api';

import { CARE_ICONS } from './careIcons';
import { CareRecordActions, listCareActions } from './CareRecordActions';
import { CareStatusChip } from './CareStatusChip';
import { DetailList } from './DetailList';
import { CorrectionsCard, SignaturesCard } from './SignatureCards';

async function findRecordWithChild(reader: RecordReader, entity: SignableEntity, recordId: Id) {
  const careRecord = await findCareRecord(reader, entity, recordId);
  const child = careRecord && (await findChild(reader, careRecord.record.childId));
  return careRecord && child ? { careRecord, child } : null;
}

function DetailsCard({ careRecord }: { careRecord: CareRecord }) {
  const bodyAreas = careRecord.entity === 'accident' ? careRecord.record.bodyAreas : [];
  return (
    <Card variant="lead">
      <Row gap="md">
        <IconTile {...CARE_ICONS[careRecord.entity]} size={56} />
        <Column gap="xs" style={styles.fill}>
          <Text variant="subheading" role="heading">
            {getCareTitle(careRecord)}
          </Text>
          <Row>
            <CareStatusChip careRecord={careRecord} />
            <SyncMark recordId={careRecord.record.id} />
          </Row>
        </Column>
      </Row>
      <Divider />
      <FieldRow minFieldWidth={260}>
        <DetailList details={listCareDetails(careRecord)} />
        {bodyAreas.length > 0 && <BodyMap areas={bodyAreas} />}
      </FieldRow>
    </Card>
  );
}

/** One accident, dose or permission, for either role. */
export function CareRecordScreen({ route: { params } }: ScreenProps<{ entity: SignableEntity; recordId: Id }>) {
  const navigation = useAppNavigation();
  const isParent = useWorkspace().membership.role === 'parent';
  const today = useToday();
  const { data, error, retry } = useLiveQuery(findRecordWithChild, params.entity, params.recordId);

  if (!data) {
    return (
      <Screen header={<ScreenHeader title="Record" onBack={navigation.goBack} />}>
        {data === undefined && <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={320} />} />}
        {data === null && (
          <EmptyState title="This record isn’t available" message="It was deleted before anyone signed it.">
            <Button label="Go back" onPress={navigation.goBack} />
          </EmptyState>
        )}
      </Screen>
    );
  }

  const { child, careRecord } = data;
  const actions = listCareActions(careRecord, isParent, today);
  return (
    <Screen
      header={
        <ScreenHeader eyebrow={getChildName(child)} title={getKindLabel(careRecord)} onBack={navigation.goBack} />
      }
      sidePanel={
        <>
          <SignaturesCard signatures={careRecord.signatures} isParent={isParent} />
          {careRecord.entity === 'accident' && !isParent && <RegulatorCard accident={careRecord.record} />}
        </>
      }
      footer={actions.length > 0 && <CareRecordActions child={child} careRecord={careRecord} actions={actions} />}
    >
      {careRecord.entity === 'medicineDose' && <DoseWarnings dose={careRecord.record} />}
      {careRecord.entity === 'medicinePermission' && <WithdrawalNotice permission={careRecord.record} />}
      <DetailsCard careRecord={careRecord} />
      <CorrectionsCard corrections={careRecord.corrections} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
