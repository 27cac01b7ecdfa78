import { toTimestamp } from '@/domain/time/londonTime';
import { buildDiaryEntry } from '../../../dev/factories/diary';
import { buildAttendance, buildChild, buildSetting } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import type { Database } from '../Database';
import { listChildEntries } from '../queries/diary';
import { checkOutChild, undoCheckOut } from './attendance';
import { addDiaryEntries, addSleepChecks, editDiaryEntry, endOpenNaps, reopenNap } from './diary';

const child = buildChild();
const visit = buildAttendance(child, { date: TODAY, start: '08:00' });
const nap = buildDiaryEntry(child, 'nap', '12:30');

const getTime = (time: string) => toTimestamp(TODAY, time);
const openDatabase = () =>
  openSyncedDatabase({ setting: [buildSetting()], child: [child], attendance: [visit], diaryEntry: [nap] });
const listEntries = (database: Database) => database.read((reader) => listChildEntries(reader, child.id, TODAY));

test('refuses a second nap for a sleeping child', async () => {
  const database = await openDatabase();

  const write = database.write((writer) => addDiaryEntries(writer, [buildDiaryEntry(child, 'nap', '12:45')]));

  await expect(write).rejects.toThrow('Amara is already asleep.');
});

test('stores two checks in one minute once', async () => {
  const database = await openDatabase();

  await database.write((writer) => addSleepChecks(writer, [nap.id], '2027-01-12T12:40:05Z'));
  await database.write((writer) => addSleepChecks(writer, [nap.id], '2027-01-12T12:40:50Z'));

  expect(await listEntries(database)).toMatchObject([{ checkTimes: [getTime('12:40')] }]);
});

test('an edit keeps the sleep checks', async () => {
  const database = await openDatabase();
  await database.write((writer) => addSleepChecks(writer, [nap.id], getTime('12:40')));

  await database.write((writer) => editDiaryEntry(writer, nap, { ...nap, note: 'In the buggy' }));

  expect(await listEntries(database)).toMatchObject([{ note: 'In the buggy', checkTimes: [getTime('12:40')] }]);
});

test('an edit keeps a waking time that was stored while the form was open', async () => {
  const database = await openDatabase();
  await database.write((writer) => endOpenNaps(writer, child.id, getTime('13:00')));

  await database.write((writer) => editDiaryEntry(writer, nap, { ...nap, note: 'In the buggy' }));

  expect(await listEntries(database)).toMatchObject([{ note: 'In the buggy', endedAt: getTime('13:00') }]);
});

test('refuses a start after a waking time that was stored while the form was open', async () => {
  const database = await openDatabase();
  await database.write((writer) => endOpenNaps(writer, child.id, getTime('13:00')));

  const write = database.write((writer) => editDiaryEntry(writer, nap, { ...nap, occurredAt: getTime('13:10') }));

  await expect(write).rejects.toThrow('Waking can’t be before falling asleep.');
});

test('refuses an edit of a meal that became a bottle while the form was open', async () => {
  const meal = buildDiaryEntry(child, 'meal', '12:00');
  const bottle = buildDiaryEntry(child, 'bottle', '12:00', { id: meal.id });
  const database = await openSyncedDatabase({ child: [child], diaryEntry: [bottle] });

  const write = database.write((writer) => editDiaryEntry(writer, meal, { ...meal, portion: 'some' }));

  await expect(write).rejects.toThrow('changed on another device');
});

test('reopening a nap clears its waking time', async () => {
  const database = await openDatabase();
  await database.write((writer) => endOpenNaps(writer, child.id, getTime('13:00')));

  await database.write((writer) => reopenNap(writer, nap.id));

  expect(await listEntries(database)).toEqual([nap]);
});

test('a nap never ends before its start', async () => {
  const database = await openDatabase();

  await database.write((writer) => endOpenNaps(writer, child.id, getTime('12:28')));

  expect(await listEntries(database)).toMatchObject([{ endedAt: getTime('12:30') }]);
});

test('a check-out ends an open nap', async () => {
  const database = await openDatabase();
  const checkOut = getTime('13:00');

  await database.write((writer) => checkOutChild(writer, visit.id, { checkOut, collectedBy: '' }, new Date(checkOut)));

  expect(await listEntries(database)).toMatchObject([{ endedAt: checkOut }]);
});

async function checkOutAndUndo(database: Database, checkOut: string): Promise<void> {
  const now = new Date(checkOut);
  await database.write((writer) => checkOutChild(writer, visit.id, { checkOut, collectedBy: '' }, now));
  await database.write((writer) => undoCheckOut(writer, visit.id, now));
}

test('undoing a check-out reopens the nap that it ended', async () => {
  const database = await openDatabase();

  await checkOutAndUndo(database, getTime('13:00'));

  expect(await listEntries(database)).toMatchObject([{ endedAt: null }]);
});

test('undoing a check-out keeps a nap that had already ended', async () => {
  const database = await openDatabase();
  await database.write((writer) => endOpenNaps(writer, child.id, getTime('12:59')));

  await checkOutAndUndo(database, getTime('13:00'));

  expect(await listEntries(database)).toMatchObject([{ endedAt: getTime('12:59') }]);
});
