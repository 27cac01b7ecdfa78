export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** SQLite refused a statement, for example because the disk is full. */
export class StorageError extends Error {
  constructor(cause: unknown) {
    super(`SQLite statement failed: ${String(cause)}`, { cause });
  }
}

export function throwStorageError(cause: unknown): never {
  throw new StorageError(cause);
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE').catch(throwStorageError);
  try {
    const result = await task();
    await connection.execAsync('COMMIT').catch(throwStorageError);
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK itself fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
