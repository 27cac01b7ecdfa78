import { Emitter } from '@/domain/Emitter';
import { TaskQueue } from '@/domain/TaskQueue';
import type { Id, RecordCatalog } from '@/types/api';
import { migrateDatabase } from './migrations';
import { RecordReader } from './RecordReader';
import { RecordWriter } from './RecordWriter';
import { RowCache } from './RowCache';
import { runInTransaction, type SqlConnection } from './sqlConnection';

/** Holds the indexes of five years' records. With the default of 2 MB, a first sync reads them again for every page. */
const PAGE_CACHE_KIBIBYTES = 32_768;

/**
 * One user's records for one setting. All access goes through one queue, so a task sees a consistent state. A task
 * must use the reader or writer that it is given: calling read or write from inside one deadlocks.
 */
export class Database {
  /** Emits the entities and tables that a transaction changed, after it commits. */
  readonly changes = new Emitter<ReadonlySet<string>>();
  /** Emits the same just before changes, so that what is on screen is read ahead of any background work. */
  readonly invalidations = new Emitter<ReadonlySet<string>>();
  private readonly queue = new TaskQueue();
  private readonly rowCache = new RowCache();

  private constructor(
    private readonly connection: SqlConnection,
    private readonly createId: () => Id,
  ) {}

  static async open(connection: SqlConnection, createId: () => Id): Promise<Database> {
    try {
      await connection.execAsync('PRAGMA journal_mode = WAL');
      await connection.execAsync(`PRAGMA cache_size = -${PAGE_CACHE_KIBIBYTES}`);
      await migrateDatabase(connection);
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
    return new Database(connection, createId);
  }

  read<Result, Catalog = RecordCatalog>(task: (reader: RecordReader<Catalog>) => Promise<Result>): Promise<Result> {
    return this.queue.run(() => task(new RecordReader<Catalog>(this.connection, this.rowCache)));
  }

  /** Runs task in one transaction. If task throws, nothing is stored. */
  async write<Result, Catalog = RecordCatalog>(
    task: (writer: RecordWriter<Catalog>) => Promise<Result>,
  ): Promise<Result> {
    const writer = new RecordWriter<Catalog>(this.connection, this.rowCache, this.createId);
    const result = await this.queue.run(async () => {
      try {
        return await runInTransaction(this.connection, () => task(writer));
      } catch (error) {
        // The cache may hold rows that the rollback has undone.
        this.rowCache.invalidateTopics(writer.changedTopics);
        throw error;
      }
    });
    if (writer.changedTopics.size > 0) {
      this.invalidations.emit(writer.changedTopics);
      this.changes.emit(writer.changedTopics);
    }
    return result;
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.closeAsync());
  }
}
