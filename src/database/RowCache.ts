const MAX_ENTRY_COUNT = 500;
/** A larger result, such as a report's, is rarely read twice. */
const MAX_ROW_COUNT = 500;

interface CacheEntry {
  rows: readonly object[];
  /** The sum of the change counts of the entry's topics when it was read. */
  version: number;
}

/**
 * Keeps the rows of recent statements until one of their topics changes. After a write, a live query therefore runs
 * only those of its statements that the write can affect.
 */
export class RowCache {
  /** Least recently used first. */
  private readonly entries = new Map<string, CacheEntry>();
  private readonly changeCounts = new Map<string, number>();

  /** Returns copies of the rows stored under key, calling selectRows if they are missing or stale. */
  async getRows<Row extends object>(key: string, topics: string[], selectRows: () => Promise<Row[]>): Promise<Row[]> {
    const version = topics.reduce((sum, topic) => sum + this.getChangeCount(topic), 0);
    const entry = this.entries.get(key);
    const rows = entry?.version === version ? entry.rows : await selectRows();
    this.storeEntry(key, { rows, version });
    return rows.map((row) => ({ ...row }) as Row);
  }

  invalidateTopics(topics: Iterable<string>): void {
    for (const topic of topics) {
      this.changeCounts.set(topic, this.getChangeCount(topic) + 1);
    }
  }

  private getChangeCount(topic: string): number {
    return this.changeCounts.get(topic) ?? 0;
  }

  private storeEntry(key: string, entry: CacheEntry): void {
    this.entries.delete(key);
    if (entry.rows.length <= MAX_ROW_COUNT) {
      this.entries.set(key, entry);
    }
    const [oldestKey] = this.entries.keys();
    if (oldestKey !== undefined && this.entries.size > MAX_ENTRY_COUNT) {
      this.entries.delete(oldestKey);
    }
  }
}
