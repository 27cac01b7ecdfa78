import type { Database } from './Database';
import type { RecordReader } from './RecordReader';

interface QueryObserverOptions<Catalog, Result> {
  query: (reader: RecordReader<Catalog>) => Promise<Result>;
  onResult: (result: Result) => void;
  onError: (error: unknown) => void;
  /** While this returns false, changes only mark the result as stale. */
  isActive: () => boolean;
}

/** Runs a query, and runs it again after each commit that changes an entity or table that it read. */
export class QueryObserver<Catalog, Result> {
  private readTopics: ReadonlySet<string> = new Set();
  private isStale = false;
  private isQueued = false;
  private isStopped = false;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly database: Database,
    private readonly options: QueryObserverOptions<Catalog, Result>,
  ) {
    this.unsubscribe = database.invalidations.subscribe((changedTopics) => {
      this.isStale ||= Array.from(changedTopics).some((topic) => this.readTopics.has(topic));
      this.refreshIfStale();
    });
    void this.runQuery();
  }

  refreshIfStale(): void {
    // A queued run starts after the commit that made the result stale, so it sees that commit.
    if (this.isStale && !this.isQueued && this.options.isActive()) {
      void this.runQuery();
    }
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribe();
  }

  private async runQuery(): Promise<void> {
    this.isQueued = true;
    try {
      const result = await this.database.read((reader: RecordReader<Catalog>) => {
        this.isQueued = false;
        this.isStale = false;
        this.readTopics = reader.readTopics;
        return this.options.query(reader);
      });
      if (!this.isStopped) {
        this.options.onResult(result);
      }
    } catch (error) {
      if (!this.isStopped) {
        this.options.onError(error);
      }
    }
  }
}
