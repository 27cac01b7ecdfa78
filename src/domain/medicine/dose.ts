import type { PermissionRecord } from '@/domain/care/careRecord';
import { formatDate } from '@/domain/time/formatDate';
import { MILLISECONDS_PER_HOUR, toLocalDate, truncateToMinute } from '@/domain/time/londonTime';
import type { MedicineDose, MedicinePermission, Timestamp } from '@/types/api';
import { getPermissionStatus, isSameMedicine } from './permission';

/** Returns why a dose at givenAt is refused, or null. A dose from before a withdrawal can still be recorded. */
export function getDoseRefusal(permission: PermissionRecord, givenAt: Timestamp): string | null {
  const { medicineName, startDate, withdrawnAt } = permission.record;
  const isBeforeWithdrawal = withdrawnAt !== null && givenAt < truncateToMinute(withdrawnAt);
  const record = isBeforeWithdrawal ? { ...permission.record, withdrawnAt: null } : permission.record;
  const date = toLocalDate(givenAt);
  switch (getPermissionStatus({ ...permission, record }, date)) {
    case 'active':
      return permission.signatures.some((signature) => signature.date <= date)
        ? null
        : `Permission for ${medicineName} hadn’t been signed by that day.`;
    case 'unsigned':
    case 'declined':
      return `No parent has given permission for ${medicineName}.`;
    case 'upcoming':
      return `Permission for ${medicineName} doesn’t start until ${formatDate(startDate)}.`;
    case 'ended':
      return `Permission for ${medicineName} has ended.`;
    case 'withdrawn':
      return `Permission for ${medicineName} has been withdrawn.`;
  }
}

/** Matches by name, so that a new permission for the same medicine does not reset its interval. */
export function listDosesOfMedicine(doses: readonly MedicineDose[], permission: MedicinePermission) {
  return doses.filter((dose) => isSameMedicine(dose, permission));
}

export function getNextDoseTime(dose: MedicineDose, { minIntervalHours }: MedicinePermission): Timestamp {
  return new Date(Date.parse(dose.givenAt) + minIntervalHours * MILLISECONDS_PER_HOUR).toISOString();
}

/** Returns the first of doses that is less than the minimum interval before or after givenAt. */
export function findConflictingDose(
  permission: MedicinePermission,
  doses: readonly MedicineDose[],
  givenAt: Timestamp,
): MedicineDose | undefined {
  const intervalMilliseconds = permission.minIntervalHours * MILLISECONDS_PER_HOUR;
  return listDosesOfMedicine(doses, permission).find(
    (dose) => Math.abs(Date.parse(givenAt) - Date.parse(dose.givenAt)) < intervalMilliseconds,
  );
}
