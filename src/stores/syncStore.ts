import { createStore, type StoreApi } from 'zustand/vanilla';
import { OUTBOX_TOPIC } from '@/database/outbox/outboxEntries';
import { getOutboxSummary, type OutboxSummary } from '@/database/outbox/outboxSummary';
import { PHOTO_UPLOAD_TOPIC } from '@/database/photoUploads';
import { getPullProgress, PULL_PROGRESS_TOPIC, type PullProgress } from '@/database/pullState';
import type { RecordReader } from '@/database/RecordReader';
import { getRestoreSummary, RETAINED_TOPIC, type RestoreSummary } from '@/database/restore/retainedRecords';
import type { Workspace } from '@/services/session/Workspace';
import type { SyncStatus } from '@/services/sync/SyncScheduler';

export type SyncState = SyncStatus & OutboxSummary & PullProgress & RestoreSummary;
export type SyncStore = StoreApi<SyncState>;

/** Returns a store that follows workspace's connection, outbox and first sync. */
export async function createSyncStore({ database, syncScheduler }: Workspace): Promise<SyncStore> {
  const initialState = {
    ...(await database.read(getOutboxSummary)),
    ...(await database.read(getPullProgress)),
    ...(await database.read(getRestoreSummary)),
    ...syncScheduler.getStatus(),
  };
  const store = createStore<SyncState>(() => initialState);

  function refresh(query: (reader: RecordReader) => Promise<Partial<SyncState>>): void {
    database.read(query).then(store.setState, (lastError: unknown) => store.setState({ lastError }));
  }

  syncScheduler.statusChanges.subscribe(store.setState);
  database.changes.subscribe((topics) => {
    if (topics.has(OUTBOX_TOPIC) || topics.has(PHOTO_UPLOAD_TOPIC)) {
      refresh(getOutboxSummary);
    }
    if (topics.has(RETAINED_TOPIC)) {
      refresh(getRestoreSummary);
    }
    if (topics.has(PULL_PROGRESS_TOPIC)) {
      refresh(getPullProgress);
    }
  });
  return store;
}
