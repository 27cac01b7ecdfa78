import { useStore } from 'zustand';
import type { SyncState } from '@/stores/syncStore';
import type { Id } from '@/types/api';
import { useSyncStoreApi } from './useWorkspace';

/** `failed` is pending after an upload that failed; `refused` needs a decision from the user. */
type RecordSyncState = 'synced' | 'pending' | 'failed' | 'refused';

export function useSyncState<Selection>(selector: (state: SyncState) => Selection): Selection {
  return useStore(useSyncStoreApi(), selector);
}

export function useIsOnline(): boolean {
  return useSyncState((state) => state.isOnline);
}

export function useRecordSyncState(recordId: Id | undefined): RecordSyncState {
  return useSyncState(({ recordStates, lastError }) => {
    const recordState = (recordId && recordStates.get(recordId)) || 'synced';
    return recordState === 'pending' && lastError !== null ? 'failed' : recordState;
  });
}
