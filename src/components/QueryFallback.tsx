import type { ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryFallbackProps {
  error: unknown;
  onRetry: () => void;
  skeleton?: ReactNode;
}

/** Renders a query that has no data: the error state if error is set, and otherwise skeleton. */
export function QueryFallback({ error, onRetry, skeleton = <SkeletonList /> }: QueryFallbackProps) {
  return error ? <ErrorState onRetry={onRetry} /> : skeleton;
}
