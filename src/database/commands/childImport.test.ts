import { buildChildFormValues, buildFamilyMemberValues, createChildFormSchema } from '@/domain/child/childForm';
import { openSyncedDatabase } from '../../../dev/testing/syncedRecords';
import { TODAY } from '../../../dev/testTime';
import { importChildren } from './childImport';

const siblings = ['Theo', 'Isla'].map((firstName) =>
  createChildFormSchema(TODAY).parse({
    ...buildChildFormValues(null),
    firstName,
    lastName: 'Bell',
    dob: '2024-09-03',
    family: [{ ...buildFamilyMemberValues(), name: 'Sam Bell', email: 'sam@example.com' }],
  }),
);

test('siblings share one guardian', async () => {
  const database = await openSyncedDatabase({});

  await database.write((writer) => importChildren(writer, siblings));

  const links = await database.read((reader) => reader.list('guardianLink'));
  const [guardian] = await database.read((reader) => reader.list('guardian'));
  expect(links.map(({ guardianId }) => guardianId)).toEqual([guardian?.id, guardian?.id]);
});

test('a second import adds nobody', async () => {
  const database = await openSyncedDatabase({});
  await database.write((writer) => importChildren(writer, siblings));

  expect(await database.write((writer) => importChildren(writer, siblings))).toBe(0);
});
