import { keepOfferedRecords } from '@/database/commands/restore';
import type { Database } from '@/database/Database';
import type { RecordKey } from '@/database/outbox/outboxEntries';
import { attachPhotos, removeUploads, stagePhoto } from '@/database/photoUploads';
import { isSafeToUpload, listRetainedRecords } from '@/database/restore/retainedRecords';
import { releaseRetainedCopy } from '@/database/restore/retention';
import { refreshLocalCopies } from '@/database/serverRecords';
import type { Photo } from '@/types/api';
import type { Workspace } from '../session/Workspace';

function queuePhoto(database: Database, photo: Photo): Promise<void> {
  const key = { entity: 'photo', recordId: photo.id };
  return database.write(async (transaction) => {
    await removeUploads(transaction, [photo.id]);
    await stagePhoto(transaction, photo.id, photo);
    await attachPhotos(transaction, photo.ownerEntity, photo.ownerId, [photo.id]);
    await releaseRetainedCopy(transaction, key);
    await refreshLocalCopies(transaction, [key]);
  });
}

/** No mutation can create a photo, so each lost one whose file is on this device returns to the photo queue. */
async function queueLostPhotos({ adapters, database, photoStore }: Workspace, keys: RecordKey[]): Promise<void> {
  const selectedIds = new Set(keys.map((key) => key.recordId));
  for (const { entity, recordId, retainedCopy, serverCopy } of await database.read(listRetainedRecords)) {
    const isLostPhoto = entity === 'photo' && selectedIds.has(recordId) && retainedCopy && !serverCopy;
    if (isLostPhoto && (await adapters.files.exists(photoStore.getPath(recordId, 'full')))) {
      await queuePhoto(database, retainedCopy as Photo);
    }
  }
}

/** Uploads the retained copies of keys. Those that the server refuses stay retained. */
export async function uploadRetainedRecords(workspace: Workspace, keys: RecordKey[]): Promise<void> {
  await workspace.syncEngine.uploadRetainedCopies(keys);
  await queueLostPhotos(workspace, keys);
}

/** Uploads every offered record that nobody has changed since the restore, and keeps the rest on this device. */
export async function uploadOfferedRecords(workspace: Workspace): Promise<void> {
  const { database, syncEngine } = workspace;
  // Another device may have uploaded or changed some of them since the last pull.
  await syncEngine.synchronize();
  await uploadRetainedRecords(workspace, (await database.read(listRetainedRecords)).filter(isSafeToUpload));
  await database.write(keepOfferedRecords);
}
