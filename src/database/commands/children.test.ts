import { buildChildFormValues, createChildFormSchema, type ChildFormValues } from '@/domain/child/childForm';
import { buildDiaryEntry, buildProgressCheck } from '../../../dev/factories/diary';
import { buildAttendance, buildChild, buildGuardian, buildGuardianLink } from '../../../dev/factories/records';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { takeBatch } from '../outbox/uploadBatches';
import { archiveChild, deleteChild, saveChild } from './children';

const child = buildChild();
const guardian = buildGuardian();
const link = buildGuardianLink(child, guardian);
const loaded = { child, family: [{ guardian, link }] };
const records = { child: [child], guardian: [guardian], guardianLink: [link] };

function parseForm(overrides: Partial<ChildFormValues> = {}) {
  return createChildFormSchema(TODAY).parse({ ...buildChildFormValues(loaded), ...overrides });
}

function buildNewMembers(overrides: { name?: string } = {}) {
  return buildChildFormValues(loaded).family.map((member) => ({ ...member, guardianId: null, ...overrides }));
}

test('saving an unchanged form uploads nothing', async () => {
  const database = await openSyncedDatabase(records);

  await database.write((writer) => saveChild(writer, parseForm(), loaded));

  expect(await database.write(takeBatch)).toEqual([]);
});

test('saving keeps a field that another device changed while the form was open', async () => {
  const database = await openSyncedDatabase({ ...records, child: [{ ...child, allergies: 'Peanuts' }] });

  const savedChild = await database.write((writer) => saveChild(writer, parseForm({ firstName: 'Ama' }), loaded));

  expect(savedChild).toMatchObject({ firstName: 'Ama', allergies: 'Peanuts' });
});

test('a sibling’s guardian who is typed again is shared', async () => {
  const database = await openSyncedDatabase(records);

  await database.write((writer) => saveChild(writer, parseForm({ family: buildNewMembers() }), null));

  const links = await database.read((reader) => reader.list('guardianLink'));
  expect(links.map(({ guardianId }) => guardianId)).toEqual([guardian.id, guardian.id]);
});

test('replacing a guardian deletes the one who has no other child', async () => {
  const database = await openSyncedDatabase(records);

  await database.write((writer) =>
    saveChild(writer, parseForm({ family: buildNewMembers({ name: 'Emeka' }) }), loaded),
  );

  expect(await database.read((reader) => reader.list('guardian'))).toMatchObject([{ name: 'Emeka' }]);
});

test('refuses to archive a child who is in', async () => {
  const database = await openSyncedDatabase({
    ...records,
    attendance: [buildAttendance(child, { date: TODAY, start: '08:00' })],
  });

  await expect(database.write((writer) => archiveChild(writer, child.id, TODAY))).rejects.toThrow(
    'Amara is checked in',
  );
});

test('archives a child who has a missing check-out', async () => {
  const attendance = [buildAttendance(child, { date: '2027-01-11', start: '08:00' })];
  const database = await openSyncedDatabase({ ...records, attendance });

  await database.write((writer) => archiveChild(writer, child.id, TODAY));

  expect(await database.read((reader) => reader.list('child'))).toMatchObject([{ archived: true }]);
});

test('refuses to delete a child who has attendance', async () => {
  const attendance = [buildAttendance(child, { date: '2027-01-11', start: '08:00', end: '13:00' })];
  const database = await openSyncedDatabase({ ...records, attendance });

  await expect(database.write((writer) => deleteChild(writer, child.id))).rejects.toThrow('Archive them instead');
});

test.each([
  ['a diary entry', { diaryEntry: [buildDiaryEntry(child, 'nap', '08:30')] }],
  ['a progress check', { progressCheck: [buildProgressCheck(child, TODAY)] }],
])('refuses to delete a child who has only %s', async (_, retainedRecords) => {
  const database = await openSyncedDatabase({ ...records, ...retainedRecords });

  await expect(database.write((writer) => deleteChild(writer, child.id))).rejects.toThrow('Archive them instead');
});

test('deleting a child keeps a guardian whom a sibling shares', async () => {
  const sibling = buildChild({ firstName: 'Obi' });
  const guardianLink = [link, buildGuardianLink(sibling, guardian)];
  const database = await openSyncedDatabase({ ...records, child: [child, sibling], guardianLink });

  await database.write((writer) => deleteChild(writer, child.id));

  expect(await database.read((reader) => reader.list('guardian'))).toEqual([guardian]);
});
