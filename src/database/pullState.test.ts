import { buildChild } from '../../dev/factories/records';
import { openTestDatabase } from '../../dev/testing/openTestDatabase';
import { getPullProgress, storePulledPage } from './pullState';

const child = buildChild();

function buildRecord(revision, fields = child) {
  return { entity: 'child', id: child.id, revision, fields };
}

function storePage(database, page, role = 'childminder') {
  const defaults = { records: [], cursor: 'cursor', hasMore: false, hasRecentRecords: true };
  return database.write((writer) => storePulledPage(writer, { ...defaults, ...page }, role));
}

async function openDatabaseWithChild() {
  const database = await openTestDatabase();
  await storePage(database, { records: [buildRecord(5)] });
  return database;
}

const findChild = (database) => database.read((reader) => reader.find('child', child.id));

test('never replaces a higher revision', async () => {
  const database = await openDatabaseWithChild();

  await storePage(database, { records: [buildRecord(4, { ...child, allergies: 'Stale' })] });

  expect(await findChild(database)).toEqual(child);
});

test('keeps a pending edit on top of another device’s edit', async () => {
  const database = await openDatabaseWithChild();
  await database.write((writer) => writer.update('child', child.id, { allergies: 'Egg' }));

  await storePage(database, { records: [buildRecord(6, { ...child, lastName: 'Bell' })] });

  expect(await findChild(database)).toMatchObject({ allergies: 'Egg', lastName: 'Bell' });
});

test('removes a deleted record', async () => {
  const database = await openDatabaseWithChild();

  await storePage(database, { records: [buildRecord(6, null)] });

  expect(await findChild(database)).toBeNull();
});

test('keeps a pending edit readable when another device deleted the record', async () => {
  const database = await openDatabaseWithChild();
  await database.write((writer) => writer.update('child', child.id, { allergies: 'Egg' }));

  await storePage(database, { records: [buildRecord(6, null)] });

  expect(await findChild(database)).toMatchObject({ allergies: 'Egg' });
});

test('keeps records until the last page of a reset', async () => {
  const database = await openDatabaseWithChild();

  await storePage(database, { reset: 'accessChanged', hasMore: true }, 'parent');

  expect(await findChild(database)).toEqual(child);
});

test('removes the records that a reset did not send again', async () => {
  const database = await openDatabaseWithChild();
  await storePage(database, { reset: 'accessChanged', hasMore: true }, 'parent');

  await storePage(database, {}, 'parent');

  expect(await findChild(database)).toBeNull();
});

test('keeps the records that a reset sent again', async () => {
  const database = await openDatabaseWithChild();

  await storePage(database, { reset: 'accessChanged', records: [buildRecord(5)] }, 'parent');

  expect(await findChild(database)).toEqual(child);
});

test('keeps a childminder’s records that a restored database lacks', async () => {
  const database = await openDatabaseWithChild();

  await storePage(database, { reset: 'databaseRestored' });

  expect(await findChild(database)).toEqual(child);
});

test('reports the progress of the first sync', async () => {
  const database = await openTestDatabase();

  await storePage(database, { records: [buildRecord(1)], hasMore: true, totalCount: 4 });

  expect(await database.read(getPullProgress)).toEqual({ hasRecentRecords: true, hasHistory: false, fraction: 0.25 });
});
