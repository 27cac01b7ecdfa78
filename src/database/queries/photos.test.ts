import { randomUUID } from 'node:crypto';
import { openTestDatabase } from '../../../dev/testing/openTestDatabase';
import { stagePhoto } from '../photoUploads';
import { retainLostRecords } from '../restore/retention';
import { storeServerRecords } from '../serverRecords';
import type { Transaction } from '../Transaction';
import { listEvictablePhotoIds } from './photos';

const photo = { id: randomUUID(), width: 40, height: 30 };

test.each([
  ['retained after a restore', (transaction: Transaction) => retainLostRecords(transaction, 0)],
  ['in the upload queue', (transaction: Transaction) => stagePhoto(transaction, photo.id, photo)],
])('a photo stops being evictable once it is %s', async (_, changePhoto) => {
  const database = await openTestDatabase();
  const listEvictableIds = () => database.read((reader) => listEvictablePhotoIds(reader, [photo.id], 0));
  await database.write((writer) =>
    storeServerRecords(writer, [{ entity: 'photo', id: photo.id, revision: 1, fields: photo }]),
  );
  expect(await listEvictableIds()).toEqual([photo.id]);

  await database.write(changePhoto);

  expect(await listEvictableIds()).toEqual([]);
});
