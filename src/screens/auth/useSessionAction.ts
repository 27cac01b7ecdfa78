import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAuth } from '@/hooks/useAuth';
import type { ApiClient } from '@/services/api/ApiClient';
import type { SessionOptions } from '@/stores/authStore';
import type { Session } from '@/types/api';

/** Returns an action that requests a session with a form's values and opens it. */
export function useSessionAction<Values>(
  requestSession: (api: ApiClient, values: Values) => Promise<Session>,
  options?: SessionOptions,
) {
  const { api, startSession } = useAuth();
  return useAsyncAction(async (values: Values) => startSession(await requestSession(api, values), options), {
    errorDisplay: 'inline',
  });
}
