import { toObservationForm, type ObservationForm } from '@/domain/observation/observationForm';
import type { Observation } from '@/types/api';
import { buildObservation } from '../../../dev/factories/observations';
import { buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { saveObservations } from './observations';

const draft = buildObservation(buildChild(), { status: 'draft' });
const loaded = toObservationForm([draft]);

async function saveAfterSync(syncedFields: Partial<Observation>, editedValues: Partial<ObservationForm>) {
  const database = await openSyncedDatabase({ observation: [{ ...draft, ...syncedFields }] });
  await database.write((writer) => saveObservations(writer, { ...loaded, ...editedValues }, loaded, draft.createdAt));
  return database.read((reader) => reader.find('observation', draft.id));
}

test('an edit keeps a photo that synced while the editor was open', async () => {
  const observation = await saveAfterSync({ photoIds: ['photo-id'] }, { note: 'Counted to ten.' });

  expect(observation).toMatchObject({ photoIds: ['photo-id'], note: 'Counted to ten.' });
});

test('refuses to blank the note of a draft that was shared while the editor was open', async () => {
  await expect(saveAfterSync({ status: 'shared' }, { note: '' })).rejects.toThrow('Write what you saw');
});
