import { Chip, type ChipProps } from '@/components/Chip';
import { isSigned, type CareRecord } from '@/domain/care/careRecord';
import { getPermissionStatus, type PermissionStatus } from '@/domain/medicine/permission';
import { useToday } from '@/hooks/useNow';
import type { LocalDate } from '@/types/api';

const PERMISSION_CHIPS: Record<PermissionStatus, ChipProps> = {
  unsigned: { label: 'Needs permission', tone: 'yellow', icon: 'time' },
  upcoming: { label: 'Not started', tone: 'purple', icon: 'calendar' },
  active: { label: 'Permission given', tone: 'teal', icon: 'checkmark-circle' },
  ended: { label: 'Ended', tone: 'grey', icon: 'flag' },
  withdrawn: { label: 'Withdrawn', tone: 'red', icon: 'close-circle' },
  declined: { label: 'Not agreed', tone: 'grey', icon: 'close-circle' },
};

export function getStatusChip(careRecord: CareRecord, today: LocalDate): ChipProps {
  if (careRecord.entity === 'medicinePermission') {
    return PERMISSION_CHIPS[getPermissionStatus(careRecord, today)];
  }
  if (careRecord.entity === 'medicineDose' && careRecord.record.flag) {
    return { label: 'No permission', tone: 'red', icon: 'alert-circle' };
  }
  return isSigned(careRecord)
    ? { label: 'Signed', tone: 'teal', icon: 'checkmark-circle' }
    : { label: 'To sign', tone: 'yellow', icon: 'create' };
}

export function CareStatusChip({ careRecord }: { careRecord: CareRecord }) {
  return <Chip {...getStatusChip(careRecord, useToday())} />;
}
