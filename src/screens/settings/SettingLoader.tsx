import type { ReactNode } from 'react';

import { QueryFallback } from '@/components/QueryFallback';
import { Skeleton } from '@/components/Skeleton';
import { getSetting } from '@/database/queries/setting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Setting } from '@/types/api';

/** Renders `children` with the current setting, or the loading or error state. */
export function SettingLoader({ children }: { children: (setting: Setting) => ReactNode }) {
  const { data: setting, error, retry } = useLiveQuery(getSetting);
  return setting ? (
    children(setting)
  ) : (
    <QueryFallback error={error} onRetry={retry} skeleton={<Skeleton height={240} />} />
  );
}
