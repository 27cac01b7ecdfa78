import type { Mutation, MutationResult, PullResponse, PushRequest, PushResponse } from '@/types/api';
import type { ApiClient } from './ApiClient';

export interface SyncApi {
  pushMutations(mutations: Mutation[]): Promise<MutationResult[]>;
  pullChanges(cursor: string | null): Promise<PullResponse>;
}

export function createSyncApi(api: ApiClient): SyncApi {
  return {
    pushMutations: async (mutations) =>
      (await api.post<PushResponse>('/sync', { mutations } satisfies PushRequest)).results,
    pullChanges: (cursor) => api.get('/sync', { since: cursor ?? undefined }),
  };
}
