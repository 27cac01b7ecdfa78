import type { ErrorCode, Id } from '@/types/api';
import { PHOTO_UPLOAD_TOPIC, type PhotoDimensions } from '../photoUploads';
import type { RecordReader } from '../RecordReader';
import { RETAINED_TOPIC } from '../restore/retainedRecords';

export interface VisiblePhoto extends PhotoDimensions {
  id: Id;
  /** A `staged` photo has no owner yet. */
  uploadState: 'staged' | 'queued' | 'refused' | 'uploaded';
  refusalCode: ErrorCode | null;
}

/**
 * Returns the photos among photoIds that this device may display, in the same order. An owner can list others: those
 * still queued on another device, and those that the server hides from a parent.
 */
export async function listVisiblePhotos(reader: RecordReader, photoIds: Id[]): Promise<VisiblePhoto[]> {
  if (photoIds.length === 0) {
    return [];
  }
  const uploads = await reader.select<VisiblePhoto>(
    [PHOTO_UPLOAD_TOPIC],
    `SELECT id, width, height, refusal_code AS refusalCode,
       CASE WHEN owner_id IS NULL THEN 'staged' WHEN refusal_code IS NULL THEN 'queued' ELSE 'refused' END AS uploadState
     FROM photo_uploads WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(photoIds)],
  );
  const photosById = new Map(uploads.map((upload) => [upload.id, upload]));
  for (const { id, width, height } of await reader.listByIds('photo', photoIds)) {
    photosById.set(id, { id, width, height, uploadState: 'uploaded', refusalCode: null });
  }
  return photoIds.flatMap((photoId) => photosById.get(photoId) ?? []);
}

export async function findVisiblePhoto(reader: RecordReader, photoId: Id): Promise<VisiblePhoto | null> {
  const [photo] = await listVisiblePhotos(reader, [photoId]);
  return photo ?? null;
}

/** Returns the photos among photoIds that can be downloaded again, except the keptCount that changed last. */
export async function listEvictablePhotoIds(reader: RecordReader, photoIds: Id[], keptCount: number): Promise<Id[]> {
  // After a restore of the server, this device may hold the only copy of a retained or queued photo.
  const rows = await reader.select<{ id: Id }>(
    ['photo', RETAINED_TOPIC, PHOTO_UPLOAD_TOPIC],
    `SELECT id FROM records
     WHERE entity = 'photo' AND data IS NOT NULL AND id IN (SELECT value FROM json_each(?))
       AND retained_data IS NULL AND id NOT IN (SELECT id FROM photo_uploads)
     ORDER BY revision DESC LIMIT -1 OFFSET ${keptCount}`,
    [JSON.stringify(photoIds)],
  );
  return rows.map((row) => row.id);
}
