import type { PermissionRecord } from '@/domain/care/careRecord';
import { addDays } from '@/domain/time/localDate';
import type { Id, LocalDate, MedicineDose } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { PERMISSION_LAST_DATE } from '../schema/careIndexes';
import { attachSignatures } from './careRecords';

const NEWEST_FIRST = `data ->> 'savedAt' DESC`;
/** Covers the longest minimum interval, 24 hours, across a clock change. */
const RECENT_DOSE_DAY_COUNT = 2;

/** Returns the permissions that had not ended or been withdrawn before today, for one child or, with null, for all. */
export async function listCurrentPermissions(
  reader: RecordReader,
  today: LocalDate,
  childId: Id | null,
): Promise<PermissionRecord[]> {
  const permissions = await reader.list('medicinePermission', {
    childId: childId ?? undefined,
    where: `${PERMISSION_LAST_DATE} >= ?`,
    parameters: [today],
    index: 'permissions_by_last_date',
    orderBy: NEWEST_FIRST,
  });
  return attachSignatures(reader, 'medicinePermission', permissions);
}

export async function listPastPermissions(
  reader: RecordReader,
  { childId, today }: { childId: Id; today: LocalDate },
  limit: number,
): Promise<PermissionRecord[]> {
  const permissions = await reader.list('medicinePermission', {
    childId,
    where: `${PERMISSION_LAST_DATE} < ?`,
    parameters: [today],
    orderBy: NEWEST_FIRST,
    limit,
  });
  return attachSignatures(reader, 'medicinePermission', permissions);
}

/** Returns the child's doses that could be within a minimum interval of a dose on date, newest first. */
export function listRecentDoses(reader: RecordReader, childId: Id, date: LocalDate): Promise<MedicineDose[]> {
  const fromDate = addDays(date, -RECENT_DOSE_DAY_COUNT);
  return reader.list('medicineDose', { childId, fromDate, orderBy: `data ->> 'givenAt' DESC` });
}
