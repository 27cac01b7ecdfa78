import { getOutboxSummary } from '@/database/outbox/outboxSummary';
import { countPhotoUploads } from '@/database/photoUploads';
import type { RecordReader } from '@/database/RecordReader';
import { getRestoreSummary } from '@/database/restore/retainedRecords';
import type { Workspace } from './Workspace';
import { listStoredMemberships, openWorkspaceDatabase } from './workspaceStorage';

async function countChanges(reader: RecordReader): Promise<number> {
  const { pendingCount, refusedCount } = await getOutboxSummary(reader);
  const photoUploads = await countPhotoUploads(reader);
  const { retainedCount } = await getRestoreSummary(reader);
  return pendingCount + refusedCount + photoUploads.refusedCount + retainedCount;
}

/** Uploads what it can, then returns the number of changes that signing out would lose, across all memberships. */
export async function uploadAndCountUnsentChanges(workspace: Workspace): Promise<number> {
  const { adapters, database, membership, photoUploader, syncEngine, syncScheduler, user } = workspace;
  if (syncScheduler.getStatus().isOnline) {
    // A failed upload leaves its changes in the count.
    await syncEngine
      .upload()
      .then(() => photoUploader.uploadReadyPhotos())
      .catch(() => undefined);
  }
  let changeCount = await database.read(countChanges);
  const storedMemberships = await listStoredMemberships(adapters, user.id);
  for (const key of storedMemberships.filter(({ settingId }) => settingId !== membership.settingId)) {
    const otherDatabase = await openWorkspaceDatabase(adapters, user.id, key);
    changeCount += await otherDatabase.read(countChanges).finally(() => otherDatabase.close());
  }
  return changeCount;
}
