import type { RecordChange } from '../outbox/refusedChanges';
import type { RecordReader } from '../RecordReader';
import { getRestoringChange } from '../restore/restoringChange';
import { isSafeToUpload, listRetainedRecords, type RetainedRecord } from '../restore/retainedRecords';

/** What this device has and the restored database lacks. */
export interface LostChange extends RecordChange {
  isConflicting: boolean;
}

function toLostChanges(record: RetainedRecord): LostChange[] {
  const { retainedCopy, serverCopy, isConflicting, state } = record;
  const change = state === 'uploaded' ? null : getRestoringChange(record);
  return change ? [{ ...change, fields: retainedCopy ?? serverCopy ?? {}, error: null, isConflicting }] : [];
}

export async function getRestoreOverview(reader: RecordReader) {
  const records = await listRetainedRecords(reader);
  const children = await reader.list('child');
  return {
    uploadableChanges: records.filter(isSafeToUpload).flatMap(toLostChanges),
    keptChanges: records.filter((record) => !isSafeToUpload(record)).flatMap(toLostChanges),
    childNamesById: new Map(children.map((child) => [child.id, child.firstName])),
  };
}
