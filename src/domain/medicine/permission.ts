import { isSigned, type PermissionRecord } from '@/domain/care/careRecord';
import { formatCount } from '@/domain/text/formatText';
import { formatDate, formatDateRange } from '@/domain/time/formatDate';
import type { LocalDate, MedicinePermission } from '@/types/api';

/** `declined` was withdrawn before anyone signed it. */
export type PermissionStatus = 'unsigned' | 'upcoming' | 'active' | 'ended' | 'withdrawn' | 'declined';

export function getPermissionStatus(permission: PermissionRecord, date: LocalDate): PermissionStatus {
  const { withdrawnAt, startDate, endDate } = permission.record;
  if (withdrawnAt !== null) {
    return isSigned(permission) ? 'withdrawn' : 'declined';
  }
  if (endDate !== null && date > endDate) {
    return 'ended';
  }
  if (!isSigned(permission)) {
    return 'unsigned';
  }
  return date < startDate ? 'upcoming' : 'active';
}

export function isSameMedicine(first: { medicineName: string }, second: { medicineName: string }): boolean {
  return first.medicineName.toLowerCase() === second.medicineName.toLowerCase();
}

/** Returns true if permission was withdrawn and permissions has a newer one for the same child and medicine. */
export function isReplaced({ record }: PermissionRecord, permissions: readonly PermissionRecord[]): boolean {
  return (
    record.withdrawnAt !== null &&
    permissions.some(
      ({ record: other }) =>
        other.childId === record.childId && other.savedAt > record.savedAt && isSameMedicine(other, record),
    )
  );
}

export function canWithdraw(status: PermissionStatus): boolean {
  return status === 'unsigned' || status === 'upcoming' || status === 'active';
}

export function formatInterval(minIntervalHours: number): string {
  return minIntervalHours === 0 ? 'As needed' : `At least ${formatCount(minIntervalHours, 'hour')} apart`;
}

export function formatPermissionDates({ startDate, endDate }: MedicinePermission): string {
  return endDate === null
    ? `From ${formatDate(startDate, 'year')}, ongoing`
    : formatDateRange({ start: startDate, end: endDate });
}
