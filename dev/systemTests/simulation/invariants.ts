import assert from 'node:assert/strict';
import { listOutboxEntries } from '@/database/outbox/outboxEntries';
import { listRefusedChanges } from '@/database/outbox/refusedChanges';
import type { EntityName } from '@/database/RecordReader';
import type { Id, RecordFields, SyncRecord } from '@/types/api';
import { readLocalRecords, toRecordSet } from '../support/recordSets';
import { FEATURES } from './loadFeatures';
import type { ServerMirror } from './ServerMirror';
import type { SimulatedDevice } from './SimulatedDevice';

type HiddenPredicate = (record: RecordFields, server: ServerMirror, guardianId: Id) => boolean;

function isHiddenFromGuardian(server: ServerMirror, guardianId: Id, entity: EntityName, id: Id): boolean {
  const record = server.find(entity, id) as RecordFields | null;
  if (!record) {
    return true;
  }
  const childId = entity === 'child' ? id : record.childId;
  if (typeof childId === 'string' && !server.findLink(guardianId, childId)) {
    return true;
  }
  return FEATURES.some(({ isHidden }) =>
    (isHidden?.[entity] as HiddenPredicate | undefined)?.(record, server, guardianId),
  );
}

/** server must be as it was when it sent records. */
export function assertVisibleToGuardian(server: ServerMirror, guardianId: Id, records: SyncRecord[]): void {
  const leakedRecords = records.filter(
    ({ entity, id, fields }) => fields && isHiddenFromGuardian(server, guardianId, entity as EntityName, id),
  );
  assert.deepEqual(leakedRecords, [], `guardian ${guardianId} received hidden records`);
}

/** After a sync without faults, whatever remains in the outbox must be on the screen of refused changes. */
export async function assertRemainingChangesAreShown({ workspace, options }: SimulatedDevice): Promise<void> {
  const entries = await workspace.database.read((reader) => listOutboxEntries(reader, 'true'));
  const refusedChanges = await workspace.database.read(listRefusedChanges);
  const shownIds = refusedChanges.flatMap((change) => [change, ...change.dependants]).map((change) => change.recordId);
  const unshownEntries = entries.filter((entry) => !shownIds.includes(entry.recordId));
  assert.deepEqual(unshownEntries, [], `${options.name} has changes that are neither applied nor shown`);
}

export async function assertEqualToServer({ workspace, options }: SimulatedDevice): Promise<void> {
  assert.deepEqual(await readLocalRecords(workspace.database), toRecordSet(await options.account.api.pullAll()));
}
