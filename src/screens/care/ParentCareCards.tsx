import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { listCareEvents, listUnsignedEvents } from '@/database/queries/careRecords';
import { listCurrentPermissions } from '@/database/queries/medicines';
import type { RecordReader } from '@/database/RecordReader';
import { isSigned, type CareEvent, type PermissionRecord } from '@/domain/care/careRecord';
import { describeEvent, formatRelativeDateTime, getCareTitle } from '@/domain/care/describeCareRecord';
import { getPermissionStatus } from '@/domain/medicine/permission';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import { tileColors } from '@/styles/tokens';
import type { LocalDate, ParentChild } from '@/types/api';

import { CARE_ICONS } from './careIcons';

type HomeRecord = CareEvent | PermissionRecord;

/** Today's events stay after someone else has signed them, so that every parent learns of them. */
async function listHomeRecords(reader: RecordReader, today: LocalDate): Promise<HomeRecord[]> {
  const permissions = await listCurrentPermissions(reader, today, null);
  return [
    ...permissions.filter((permission) => getPermissionStatus(permission, today) === 'unsigned'),
    ...(await listUnsignedEvents(reader, today, null)),
    ...(await listCareEvents(reader, { fromDate: today, toDate: today })).filter(isSigned),
  ];
}

/** The top of Parent home: requests for permission, and accidents and doses that are unsigned or from today. */
export function CareUpdatesCard({ childList }: { childList: readonly ParentChild[] }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { data: careRecords = [] } = useLiveQuery(listHomeRecords, today);
  const isAwaitingParent = !careRecords.every(isSigned);

  function renderRow(careRecord: HomeRecord) {
    const { entity, record } = careRecord;
    const childName = childList.find(({ id }) => id === record.childId)?.firstName ?? 'Your child';
    const isPermission = entity === 'medicinePermission';
    const details = [
      getCareTitle(careRecord),
      !isPermission && formatRelativeDateTime(careRecord.occurredAt, today),
      isSigned(careRecord) && 'signed',
    ];
    return (
      <ListRow
        key={record.id}
        title={isPermission ? `Can ${childName} have this medicine?` : describeEvent(careRecord, childName)}
        subtitle={details.filter(Boolean).join(' · ')}
        leading={<IconTile {...CARE_ICONS[entity]} size={42} />}
        onPress={() => navigation.navigate('CareRecord', { entity, recordId: record.id })}
      />
    );
  }

  return (
    careRecords.length > 0 && (
      <Card
        variant="list"
        title={isAwaitingParent ? 'Please read and confirm' : 'Earlier today'}
        style={isAwaitingParent && styles.awaitingCard}
      >
        <DividedList>{careRecords.map(renderRow)}</DividedList>
      </Card>
    )
  );
}

export function CareLinksCard({ childList }: { childList: readonly ParentChild[] }) {
  const navigation = useAppNavigation();
  return (
    <Card variant="list">
      <DividedList>
        {childList.map(({ id, firstName }) => (
          <ListRow
            key={id}
            title="Medicines and accidents"
            subtitle={`${firstName}’s permissions and records`}
            leading={<IconTile {...CARE_ICONS.medicineDose} size={42} />}
            onPress={() => navigation.navigate('ParentCare', { childId: id })}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  awaitingCard: { borderColor: tileColors.yellow, borderWidth: 2 },
});
