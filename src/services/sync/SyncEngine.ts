import type { Database } from '@/database/Database';
import { storeBatchResults, takeBatch } from '@/database/outbox/uploadBatches';
import { getCursor, storePulledPage } from '@/database/pullState';
import { TaskQueue } from '@/domain/TaskQueue';
import type { Mutation, MutationResult, Role } from '@/types/api';
import { ApiError } from '../api/errors';
import type { SyncApi } from '../api/syncApi';

/** The server refused the request as a whole, and would do so again. */
const REFUSAL_STATUSES = [403, 413, 422];

/** Exchanges records with the server. It knows no entity by name and keeps all its state in the database. */
export class SyncEngine {
  private readonly queue = new TaskQueue();

  constructor(
    private readonly database: Database,
    private readonly api: SyncApi,
    private readonly role: Role,
  ) {}

  /** Resolves when every mutation in the outbox is applied, rejected or blocked. */
  upload(): Promise<void> {
    return this.queue.run(async () => {
      let batch = await this.database.write(takeBatch);
      while (batch.length > 0) {
        await this.uploadBatch(batch);
        batch = await this.database.write(takeBatch);
      }
    });
  }

  /** Uploads, then pulls. Uploading before each page keeps a long first sync from delaying a check-in. */
  async synchronize(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      await this.upload();
      hasMore = await this.pullPage();
    }
  }

  private async uploadBatch(batch: Mutation[]): Promise<void> {
    const results = await this.api.pushMutations(batch).catch((error: unknown) => {
      if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
        return batch.map(({ mutationId }): MutationResult => ({ mutationId, status: 'rejected', error: error.body }));
      }
      throw error;
    });
    if (results.length !== batch.length) {
      throw new Error(`POST /sync returned ${results.length} results for ${batch.length} mutations`);
    }
    await this.database.write((transaction) => storeBatchResults(transaction, batch, results));
  }

  /** Returns whether the server has more pages. */
  private pullPage(): Promise<boolean> {
    return this.queue.run(async () => {
      const cursor = await this.database.read(getCursor);
      const page = await this.api.pullChanges(cursor);
      if (page.cursor !== cursor || page.records.length > 0) {
        await this.database.write((transaction) => storePulledPage(transaction, page, this.role));
      }
      return page.hasMore;
    });
  }
}
