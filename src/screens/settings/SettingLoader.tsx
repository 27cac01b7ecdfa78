import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ErrorState';
import { Skeleton } from '@/components/Skeleton';
import { getSetting } from '@/database/queries/setting';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { Setting } from '@/types/api';

/** Renders `children` with the current setting, or the loading or error state. */
export function SettingLoader({ children }: { children: (setting: Setting) => ReactNode }) {
  const { data: setting, error, retry } = useLiveQuery(getSetting);
  if (error) {
    return <ErrorState message={getErrorMessage(error)} onRetry={retry} />;
  }
  return setting ? children(setting) : <Skeleton height={240} />;
}
