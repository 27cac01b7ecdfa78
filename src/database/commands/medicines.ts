import { findConflictingDose, getDoseRefusal } from '@/domain/medicine/dose';
import type { PermissionDetails } from '@/domain/medicine/permissionForm';
import { toLocalDate } from '@/domain/time/londonTime';
import { UserFacingError } from '@/domain/UserFacingError';
import type { Id, MedicineDose, MedicinePermission, Timestamp } from '@/types/api';
import { findCareRecord } from '../queries/careRecords';
import { listRecentDoses } from '../queries/medicines';
import type { RecordWriter } from '../RecordWriter';

export function addPermission(
  writer: RecordWriter,
  childId: Id,
  details: PermissionDetails,
  now: Date,
): Promise<MedicinePermission> {
  return writer.create('medicinePermission', { ...details, childId, savedAt: now.toISOString(), withdrawnAt: null });
}

export async function withdrawPermission(writer: RecordWriter, permissionId: Id, now: Date): Promise<void> {
  const permission = await writer.find('medicinePermission', permissionId);
  await writer.update('medicinePermission', permissionId, {
    withdrawnAt: permission?.withdrawnAt ?? now.toISOString(),
  });
}

interface DoseDetails {
  givenAt: Timestamp;
  note: string;
  /** True if the user was shown a dose inside the minimum interval and chose to continue. */
  isEarlyConfirmed: boolean;
}

export async function recordDose(
  writer: RecordWriter,
  permissionId: Id,
  { givenAt, note, isEarlyConfirmed }: DoseDetails,
  now: Date,
): Promise<MedicineDose> {
  const permission = await findCareRecord(writer, 'medicinePermission', permissionId);
  const refusal = permission && getDoseRefusal(permission, givenAt);
  if (!permission || refusal) {
    throw new UserFacingError(refusal ?? 'No parent has given permission for this medicine.');
  }
  if (givenAt > now.toISOString()) {
    throw new UserFacingError('That time hasn’t happened yet. Record a dose once it has been given.');
  }
  const { childId, medicineName, dose } = permission.record;
  const date = toLocalDate(givenAt);
  const recentDoses = await listRecentDoses(writer, childId, date);
  const isEarly = findConflictingDose(permission.record, recentDoses, givenAt) !== undefined;
  if (isEarly && !isEarlyConfirmed) {
    throw new UserFacingError('This is too soon after another dose. Check the times, then confirm it.');
  }
  const savedAt = now.toISOString();
  return writer.create('medicineDose', {
    childId,
    permissionId,
    date,
    givenAt,
    medicineName,
    dose,
    note,
    isEarly,
    savedAt,
  });
}
