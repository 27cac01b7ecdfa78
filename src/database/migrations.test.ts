import { createSqlJsDatabaseAdapter } from '../../dev/testing/sqlJsDatabase';
import { migrateDatabase, MIGRATIONS } from './migrations';

const openConnection = () => createSqlJsDatabaseAdapter().open('test.db');

test.each(MIGRATIONS.map((_, index) => index + 1))('keeps the records and outbox of version %i', async (version) => {
  const connection = await openConnection();
  await migrateDatabase(connection, MIGRATIONS.slice(0, version));
  await connection.execAsync(`
    INSERT INTO records (entity, id, data) VALUES ('child', 'a', '{"id":"a"}');
    INSERT INTO outbox (mutation_id, entity, record_id, operation, fields) VALUES ('m', 'child', 'a', 'create', '{}')`);

  await migrateDatabase(connection);

  const rows = await connection.getAllAsync('SELECT data FROM records JOIN outbox ON record_id = id', []);
  expect(rows).toEqual([{ data: '{"id":"a"}' }]);
});

test('leaves the database unchanged when a migration fails', async () => {
  const connection = await openConnection();

  await expect(migrateDatabase(connection, ['CREATE TABLE first (id)', 'NOT SQL'])).rejects.toThrow();

  expect(await connection.getAllAsync('SELECT name FROM sqlite_schema', [])).toEqual([]);
});

test('refuses a database from a newer release', async () => {
  const connection = await openConnection();
  await migrateDatabase(connection, [...MIGRATIONS, 'CREATE TABLE newer (id)']);

  await expect(migrateDatabase(connection)).rejects.toThrow('newer than the supported version');
});
