import type { ErrorCode, Id, PhotoOwnerEntity } from '@/types/api';
import { OUTBOX_TOPIC } from './outbox/outboxEntries';
import type { RecordReader } from './RecordReader';
import type { Transaction } from './Transaction';

/** Changes whenever the photo_uploads table does. */
export const PHOTO_UPLOAD_TOPIC = 'photoUploads';

export interface PhotoUpload {
  id: Id;
  ownerEntity: PhotoOwnerEntity;
  ownerId: Id;
}

export interface PhotoDimensions {
  width: number;
  height: number;
}

/** Searches the owner's JSON for the photo's id, so that the queue needs no entity's field names. */
function buildOwnerCondition(column: 'data' | 'server_data'): string {
  return `EXISTS (SELECT 1 FROM records
    WHERE records.entity = owner_entity AND records.id = owner_id AND instr(records.${column}, photo_uploads.id) > 0)`;
}

const IS_IN_LOCAL_OWNER = buildOwnerCondition('data');
const IS_IN_SERVER_OWNER = buildOwnerCondition('server_data');
const IS_IN_ID_LIST = 'id IN (SELECT value FROM json_each(?))';

/** Adds a photo that has no owner yet. It can be displayed, and is not uploaded until attachPhotos. */
export function stagePhoto(transaction: Transaction, photoId: Id, { width, height }: PhotoDimensions): Promise<void> {
  return transaction.execute([PHOTO_UPLOAD_TOPIC], 'INSERT INTO photo_uploads (id, width, height) VALUES (?, ?, ?)', [
    photoId,
    width,
    height,
  ]);
}

/** Queues the staged photos among photoIds. Call it in the transaction that stores their ids in the owner. */
export async function attachPhotos<Catalog>(
  transaction: Transaction<Catalog>,
  ownerEntity: PhotoOwnerEntity,
  ownerId: Id,
  photoIds: readonly Id[],
): Promise<void> {
  if (photoIds.length > 0) {
    await transaction.execute(
      [PHOTO_UPLOAD_TOPIC],
      `UPDATE photo_uploads SET owner_entity = ?, owner_id = ? WHERE owner_id IS NULL AND ${IS_IN_ID_LIST}`,
      [ownerEntity, ownerId, JSON.stringify(photoIds)],
    );
  }
}

/** Returns the photos that the server's copy of their owner lists, oldest first. */
export function listReadyUploads(reader: RecordReader): Promise<PhotoUpload[]> {
  return reader.select<PhotoUpload>(
    [PHOTO_UPLOAD_TOPIC, OUTBOX_TOPIC],
    `SELECT id, owner_entity AS ownerEntity, owner_id AS ownerId FROM photo_uploads
     WHERE refusal_code IS NULL AND ${IS_IN_LOCAL_OWNER} AND ${IS_IN_SERVER_OWNER} ORDER BY rowid`,
  );
}

export async function countPhotoUploads(reader: RecordReader): Promise<{ pendingCount: number; refusedCount: number }> {
  const [row] = await reader.select<{ totalCount: number; refusedCount: number }>(
    [PHOTO_UPLOAD_TOPIC, OUTBOX_TOPIC],
    `SELECT count(*) AS totalCount, count(refusal_code) AS refusedCount FROM photo_uploads WHERE ${IS_IN_LOCAL_OWNER}`,
  );
  const { totalCount = 0, refusedCount = 0 } = row ?? {};
  return { pendingCount: totalCount - refusedCount, refusedCount };
}

/** A null refusalCode returns the photos to the queue. */
export function setUploadRefusal(
  transaction: Transaction,
  photoIds: readonly Id[],
  refusalCode: ErrorCode | null,
): Promise<void> {
  return transaction.execute([PHOTO_UPLOAD_TOPIC], `UPDATE photo_uploads SET refusal_code = ? WHERE ${IS_IN_ID_LIST}`, [
    refusalCode,
    JSON.stringify(photoIds),
  ]);
}

export function removeUploads(transaction: Transaction, photoIds: readonly Id[]): Promise<void> {
  return transaction.execute([PHOTO_UPLOAD_TOPIC], `DELETE FROM photo_uploads WHERE ${IS_IN_ID_LIST}`, [
    JSON.stringify(photoIds),
  ]);
}

/** Removes the photos that were picked for a record that was never saved, except those of a thread's draft or a pending pick. */
export function removeStagedUploads(transaction: Transaction): Promise<void> {
  return transaction.execute(
    [],
    `DELETE FROM photo_uploads WHERE owner_id IS NULL AND NOT EXISTS (
       SELECT 1 FROM message_drafts JOIN records ON records.entity = 'child' AND records.id = message_drafts.child_id
       WHERE photo_id = photo_uploads.id AND records.data IS NOT NULL)
       AND NOT EXISTS (SELECT 1 FROM pending_pick WHERE instr(details, photo_uploads.id) > 0)`,
  );
}

/** Removes the photos whose owner was deleted or no longer lists them, and returns their number. */
export async function removeDetachedUploads(transaction: Transaction): Promise<number> {
  const rows = await transaction.select<{ id: Id }>(
    [],
    `SELECT id FROM photo_uploads WHERE owner_id IS NOT NULL AND NOT ${IS_IN_LOCAL_OWNER}`,
  );
  if (rows.length > 0) {
    await removeUploads(
      transaction,
      rows.map((row) => row.id),
    );
  }
  return rows.length;
}
