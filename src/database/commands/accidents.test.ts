import type { Signature } from '@/types/api';
import { buildAccident, buildSignature } from '../../../dev/factories/careRecords';
import { buildChild } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import type { Database } from '../Database';
import { findCareRecord, listUnreportedAccidents, listUnsignedEvents } from '../queries/careRecords';
import { deleteAccident, editAccident } from './accidents';
import { signRecords } from './careRecords';

const NOW = new Date('2027-01-12T12:00:00.000Z');
const child = buildChild();
const accident = buildAccident(child);
const signature = buildSignature('accident', accident);
const { id: _id, savedAt: _savedAt, regulatorNotifiedOn: _regulatorNotifiedOn, ...details } = accident;

const openDatabase = (signatures: Signature[] = []) =>
  openSyncedDatabase({ accident: [accident], signature: signatures });
const readAccident = (database: Database) => database.read((reader) => findCareRecord(reader, 'accident', accident.id));
const editInjury = (database: Database, now = NOW) =>
  database.write((writer) => editAccident(writer, accident, { ...details, injury: 'Cut' }, now));

test('an edit advances savedAt even if the clock is behind', async () => {
  const database = await openDatabase();

  await editInjury(database, new Date('2027-01-12T08:00:00.000Z'));

  expect((await readAccident(database))?.record).toMatchObject({ injury: 'Cut', savedAt: '2027-01-12T08:40:00.001Z' });
});

test('an edit keeps first aid that synced while the form was open', async () => {
  const database = await openSyncedDatabase({ accident: [{ ...accident, firstAid: 'Plaster' }] });

  await editInjury(database);

  expect((await readAccident(database))?.record).toMatchObject({ injury: 'Cut', firstAid: 'Plaster' });
});

test('an edit of a signed accident becomes a correction', async () => {
  const database = await openDatabase([signature]);

  await editInjury(database);

  expect(await readAccident(database)).toMatchObject({ record: accident, corrections: [{ text: 'Injury: Cut' }] });
});

test('a signed accident cannot be deleted', async () => {
  const database = await openDatabase([signature]);

  await expect(database.write((writer) => deleteAccident(writer, accident.id))).rejects.toThrow('must be kept');
});

test('a version that was replaced while it was being read cannot be signed', async () => {
  const database = await openDatabase();
  await editInjury(database);

  const signing = database.write((writer) =>
    signRecords(writer, [{ entity: 'accident', record: accident }], signature, NOW),
  );

  await expect(signing).rejects.toThrow('read it again');
});

test('a signature of another version leaves the accident unsigned', async () => {
  const database = await openDatabase([{ ...signature, subjectSavedAt: '2027-01-12T08:39:00.000Z' }]);

  const events = await database.read((reader) => listUnsignedEvents(reader, '2027-01-12', child.id));

  expect(events).toMatchObject([{ record: { id: accident.id } }]);
});

test('only a serious accident without a notification date is unreported', async () => {
  const unreported = buildAccident(child, { isSerious: true });
  const reported = buildAccident(child, { isSerious: true, regulatorNotifiedOn: '2027-01-12' });
  const database = await openSyncedDatabase({ accident: [accident, unreported, reported] });

  expect(await database.read(listUnreportedAccidents)).toEqual([unreported]);
});
