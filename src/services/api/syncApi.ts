import type { Mutation, MutationResult, PullResponse, PushRequest, PushResponse } from '@/types/api';
import type { ApiClient } from './ApiClient';

export interface SyncApi {
  /** Rejects with database_restored if cursor dates from before a restore. */
  pushMutations(mutations: Mutation[], cursor: string | null): Promise<MutationResult[]>;
  pullChanges(cursor: string | null): Promise<PullResponse>;
}

export function createSyncApi(api: ApiClient): SyncApi {
  return {
    pushMutations: async (mutations, cursor) =>
      (await api.post<PushResponse>('/sync', { mutations, cursor: cursor ?? undefined } satisfies PushRequest)).results,
    pullChanges: (cursor) => api.get('/sync', { since: cursor ?? undefined }),
  };
}
