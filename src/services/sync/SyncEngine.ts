import type { Database } from '@/database/Database';
import type { RecordKey } from '@/database/outbox/outboxEntries';
import { limitBatch, storeBatchResults, takeBatch } from '@/database/outbox/uploadBatches';
import { discardCursor, getCursor, storePulledPage } from '@/database/pullState';
import {
  createCounterMutation,
  createRestoringMutations,
  storeCounterResult,
  storeRestoringResults,
} from '@/database/restore/restoreBatches';
import { findLostInvoiceCounter } from '@/database/restore/retainedRecords';
import { TaskQueue } from '@/domain/TaskQueue';
import type { Mutation, MutationResult, PullResponse, Role } from '@/types/api';
import { ApiError, hasErrorCode } from '../api/errors';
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
      try {
        await this.uploadOutbox();
      } catch (error) {
        if (!hasErrorCode(error, 'database_restored')) {
          throw error;
        }
        // The first page of the reset retains what the restore lost, before any mutation can overwrite it.
        await this.pullPage();
        await this.uploadOutbox();
      }
    });
  }

  /** Uploads, then pulls. Uploading before each page keeps a long first sync from delaying a check-in. */
  async synchronize(): Promise<void> {
    let hasMore = true;
    while (hasMore) {
      await this.upload();
      const page = await this.queue.run(() => this.pullPage());
      // One more round raises the invoice counter at once, before another device can take a lost number.
      hasMore = page.hasMore || page.reset === 'databaseRestored';
    }
  }

  /** Uploads the retained copies of keys, in rounds until none is applied, because one may depend on another. */
  async uploadRetainedCopies(keys: RecordKey[]): Promise<void> {
    let appliedCount: number;
    do {
      await this.synchronize();
      appliedCount = await this.queue.run(() => this.uploadRestoringMutations(keys));
    } while (appliedCount > 0);
  }

  private async uploadOutbox(): Promise<void> {
    await this.raiseInvoiceCounter();
    let batch = await this.database.write(takeBatch);
    while (batch.length > 0) {
      await this.uploadBatch(batch);
      batch = await this.database.write(takeBatch);
    }
  }

  private async uploadBatch(batch: Mutation[]): Promise<void> {
    const results = await this.pushBatch(batch);
    await this.database.write((transaction) => storeBatchResults(transaction, batch, results));
  }

  private async raiseInvoiceCounter(): Promise<void> {
    const lostCounter = await this.database.read(findLostInvoiceCounter);
    if (lostCounter) {
      const mutation = await this.database.write(async (transaction) =>
        createCounterMutation(transaction, lostCounter),
      );
      const [result] = await this.pushBatch([mutation]);
      await this.database.write((transaction) => storeCounterResult(transaction, result));
    }
  }

  /** Returns the number of applied mutations. */
  private async uploadRestoringMutations(keys: RecordKey[]): Promise<number> {
    const mutations = await this.database.write((transaction) => createRestoringMutations(transaction, keys));
    let appliedCount = 0;
    while (mutations.length > 0) {
      const results = await this.pushBatch(mutations.splice(0, limitBatch(mutations).length));
      appliedCount += await this.database.write((transaction) => storeRestoringResults(transaction, results));
    }
    return appliedCount;
  }

  private async pushBatch(batch: Mutation[]): Promise<MutationResult[]> {
    const results = await this.sendWithCursor((cursor) => this.api.pushMutations(batch, cursor)).catch(
      (error: unknown) => {
        if (error instanceof ApiError && REFUSAL_STATUSES.includes(error.status)) {
          return batch.map(({ mutationId }): MutationResult => ({ mutationId, status: 'rejected', error: error.body }));
        }
        throw error;
      },
    );
    if (results.length !== batch.length) {
      throw new Error(`POST /sync returned ${results.length} results for ${batch.length} mutations`);
    }
    return results;
  }

  private pullPage(): Promise<PullResponse> {
    return this.sendWithCursor(async (cursor) => {
      const page = await this.api.pullChanges(cursor);
      if (page.cursor !== cursor || page.records.length > 0) {
        await this.database.write((transaction) => storePulledPage(transaction, page, this.role));
      }
      return page;
    });
  }

  /** Calls send with the stored cursor. If the server cannot parse it, discards it and calls send once with null. */
  private async sendWithCursor<Result>(send: (cursor: string | null) => Promise<Result>): Promise<Result> {
    try {
      return await send(await this.database.read(getCursor));
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_cursor')) {
        throw error;
      }
      await this.database.write(discardCursor);
      return send(null);
    }
  }
}
