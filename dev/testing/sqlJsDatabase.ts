import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { SqlConnection, SqlValue } from '@/database/sqlConnection';
import type { DatabaseAdapter } from '@/services/device/adapters';

function createConnection(database: SqlJsDatabase): SqlConnection {
  let isOpen = true;

  function getOpenDatabase(): SqlJsDatabase {
    if (!isOpen) {
      throw new Error('The connection is closed');
    }
    return database;
  }

  return {
    async execAsync(sql) {
      getOpenDatabase().exec(sql);
    },
    runAsync: async (sql, parameters) => getOpenDatabase().run(sql, parameters),
    async getAllAsync<Row>(sql: string, parameters: SqlValue[]) {
      const statement = getOpenDatabase().prepare(sql, parameters);
      const rows: Row[] = [];
      while (statement.step()) {
        rows.push(statement.getAsObject() as Row);
      }
      statement.free();
      return rows;
    },
    async closeAsync() {
      isOpen = false;
    },
  };
}

/** Returns real SQLite databases in memory. Each keeps its contents when it is closed and opened again. */
export function createSqlJsDatabaseAdapter(): DatabaseAdapter {
  const databasesByName = new Map<string, SqlJsDatabase>();
  return {
    async open(name) {
      const sqlJs = await initSqlJs();
      const database = databasesByName.get(name) ?? new sqlJs.Database();
      databasesByName.set(name, database);
      return createConnection(database);
    },
    async delete(name) {
      databasesByName.get(name)?.close();
      databasesByName.delete(name);
    },
  };
}
