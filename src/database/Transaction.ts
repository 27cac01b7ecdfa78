import type { Id, RecordCatalog } from '@/types/api';
import { RecordReader } from './RecordReader';
import type { RowCache } from './RowCache';
import { throwStorageError, type SqlConnection, type SqlValue } from './sqlConnection';

/** Runs statements inside one SQLite transaction. Features change records through RecordWriter instead. */
export class Transaction<Catalog = RecordCatalog> extends RecordReader<Catalog> {
  /** The entities and tables changed so far. Subscribers receive them after the commit. */
  readonly changedTopics = new Set<string>();

  constructor(
    connection: SqlConnection,
    rowCache: RowCache,
    readonly createId: () => Id,
  ) {
    super(connection, rowCache);
  }

  /** Runs any statement. topics names the entities and other tables that it changes, or reads of them go stale. */
  async execute(topics: string[], sql: string, parameters: SqlValue[] = []): Promise<void> {
    topics.forEach((topic) => this.changedTopics.add(topic));
    await this.connection.runAsync(sql, parameters).catch(throwStorageError);
    this.rowCache.invalidateTopics(topics);
  }
}
