import { Chip } from '@/components/Chip';
import { IconTile } from '@/components/IconTile';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import type { CareEvent, PermissionRecord } from '@/domain/care/careRecord';
import { formatRelativeDateTime, getCareTitle, getKindLabel } from '@/domain/care/describeCareRecord';
import { formatPermissionDates } from '@/domain/medicine/permission';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useNow';
import { SyncMark } from '@/screens/sync/SyncMark';

import { CARE_ICONS } from './careIcons';
import { getStatusChip } from './CareStatusChip';

export function CareRecordRow({ careRecord }: { careRecord: CareEvent | PermissionRecord }) {
  const navigation = useAppNavigation();
  const today = useToday();
  const { entity, record, corrections } = careRecord;
  const title = getCareTitle(careRecord);
  const chip = getStatusChip(careRecord, today);
  const summary =
    entity === 'medicinePermission'
      ? formatPermissionDates(record)
      : `${getKindLabel(careRecord)} · ${formatRelativeDateTime(careRecord.occurredAt, today)}`;
  const subtitle = corrections.length > 0 ? `${summary} · corrected` : summary;

  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      aria-label={`${title}, ${subtitle}, ${chip.label}`}
      leading={<IconTile {...CARE_ICONS[entity]} size={42} />}
      trailing={
        <Row>
          <SyncMark recordId={record.id} />
          <Chip {...chip} />
        </Row>
      }
      onPress={() => navigation.navigate('CareRecord', { entity, recordId: record.id })}
    />
  );
}
