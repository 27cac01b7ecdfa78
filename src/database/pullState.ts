import type { PullResponse, ResetReason, Role } from '@/types/api';
import type { RecordReader } from './RecordReader';
import { RETAINED_TOPIC } from './restore/retainedRecords';
import { retainLostRecords, settleRetainedCopies } from './restore/retention';
import { HAS_OUTBOX_ENTRY, refreshLocalCopies, storeServerRecords } from './serverRecords';
import type { Transaction } from './Transaction';

export const PULL_PROGRESS_TOPIC = 'pullProgress';

export interface PullProgress {
  /** True once the undated records and the last 60 days have arrived. */
  hasRecentRecords: boolean;
  /** True once the first sync is complete. Billing and reports wait for it. */
  hasHistory: boolean;
  /** The part of the first sync that has arrived, from 0 to 1. */
  fraction: number;
}

/** Why the device is pulling every record again. */
type PullResetReason = ResetReason | 'cursorDiscarded';

interface PullStateRow {
  cursor: string | null;
  reset_reason: PullResetReason | null;
  has_recent_records: number;
  has_history: number;
  received_count: number;
  total_count: number;
}

async function getPullState(reader: RecordReader): Promise<PullStateRow> {
  const [row] = await reader.select<PullStateRow>([PULL_PROGRESS_TOPIC], 'SELECT * FROM pull_state');
  if (!row) {
    throw new Error('Table pull_state has no row');
  }
  return row;
}

export async function getCursor(reader: RecordReader): Promise<string | null> {
  return (await getPullState(reader)).cursor;
}

export async function getPullProgress(reader: RecordReader): Promise<PullProgress> {
  const state = await getPullState(reader);
  return {
    hasRecentRecords: state.has_recent_records === 1,
    hasHistory: state.has_history === 1,
    fraction: Math.min(1, state.received_count / Math.max(1, state.total_count)),
  };
}

/** Starts a new generation. Records that the full pull does not send again keep the previous one. */
async function beginReset(transaction: Transaction, reason: PullResetReason): Promise<void> {
  await transaction.execute([], 'UPDATE pull_state SET generation = generation + 1, reset_reason = ?', [reason]);
  // A restored database issues revisions that this device has already seen.
  await transaction.execute([], 'UPDATE records SET revision = 0');
}

/** Makes the next pull a full one that replaces the stored records. The outbox stays. */
export async function discardCursor(transaction: Transaction): Promise<void> {
  await beginReset(transaction, 'cursorDiscarded');
  await transaction.execute([], 'UPDATE pull_state SET cursor = NULL');
}

async function removeStaleRecords(transaction: Transaction): Promise<void> {
  const isStale = 'generation < (SELECT generation FROM pull_state) AND retained_data IS NULL';
  const rows = await transaction.select<{ entity: string }>([], `SELECT DISTINCT entity FROM records WHERE ${isStale}`);
  const entities = rows.map((row) => row.entity);
  await transaction.execute(entities, `DELETE FROM records WHERE ${isStale} AND NOT ${HAS_OUTBOX_ENTRY}`);
  await transaction.execute(entities, `UPDATE records SET server_data = NULL WHERE ${isStale}`);
}

async function finishReset(transaction: Transaction): Promise<void> {
  await removeStaleRecords(transaction);
  await transaction.execute([RETAINED_TOPIC], 'UPDATE pull_state SET reset_reason = NULL');
  await refreshLocalCopies(transaction, await settleRetainedCopies(transaction));
}

/** Stores one page of GET /sync together with its cursor. */
export async function storePulledPage(transaction: Transaction, page: PullResponse, role: Role): Promise<void> {
  const state = await getPullState(transaction);
  if (page.reset === 'databaseRestored' && role === 'childminder') {
    // This device may hold the only copy of whatever changed after the backup.
    await retainLostRecords(transaction, page.backupRevision ?? 0);
  }
  if (page.reset) {
    await beginReset(transaction, page.reset);
  }
  await storeServerRecords(transaction, page.records);
  await transaction.execute([], 'UPDATE pull_state SET cursor = ?', [page.cursor]);

  const resetReason = page.reset ?? state.reset_reason;
  if (resetReason && !page.hasMore) {
    await finishReset(transaction);
  }
  if (!state.has_history) {
    await transaction.execute(
      [PULL_PROGRESS_TOPIC],
      `UPDATE pull_state SET has_recent_records = max(has_recent_records, ?), has_history = ?,
         received_count = received_count + ?, total_count = coalesce(?, total_count)`,
      [Number(page.hasRecentRecords), Number(!page.hasMore), page.records.length, page.totalCount ?? null],
    );
  }
}
