import { randomUUID } from 'node:crypto';
import type { Id, Observation, PhotoOwnerEntity } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { getPicture, type PictureName } from '../pictures/pictures';
import { DEFAULT_NOW, TODAY } from '../testTime';

export function buildObservation(child: { id: Id }, overrides: Partial<Observation> = {}): Observation {
  return {
    id: randomUUID(),
    childId: child.id,
    date: TODAY,
    note: 'Built a tower of nine blocks.',
    areas: ['Mathematics'],
    nextStep: '',
    photoIds: [],
    status: 'shared',
    createdAt: new Date(DEFAULT_NOW).toISOString(),
    ...overrides,
  };
}

/** The owner must already list photoId. */
export async function uploadPicture(
  api: ApiClient,
  ownerEntity: PhotoOwnerEntity,
  ownerId: Id,
  photoId: Id,
  pictureName: PictureName,
): Promise<void> {
  await api.request(`/photos?id=${photoId}&ownerEntity=${ownerEntity}&ownerId=${ownerId}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/octet-stream' },
    body: new Uint8Array(getPicture(pictureName)),
  });
}

/** Stores observation with one photo for each of pictureNames. */
export async function createObservation(
  api: ApiClient,
  observation: Observation,
  pictureNames: PictureName[] = [],
): Promise<Observation> {
  const photos = pictureNames.map((pictureName) => ({ id: randomUUID(), pictureName }));
  const stored = await api.create('observation', { ...observation, photoIds: photos.map(({ id }) => id) });
  await Promise.all(photos.map(({ id, pictureName }) => uploadPicture(api, 'observation', stored.id, id, pictureName)));
  return stored;
}
