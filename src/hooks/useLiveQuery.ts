import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { QueryObserver } from '@/database/QueryObserver';
import type { RecordReader } from '@/database/RecordReader';
import { reuseEqualParts } from '@/domain/reuseEqualParts';
import { useWorkspace } from './useWorkspace';

type QueryArgument = string | number | boolean | null | object;

export interface LiveQuery<Result> {
  /** Undefined until the result for the current arguments has loaded. */
  data: Result | undefined;
  /** The most recent result, even if it was for earlier arguments. Use it where a skeleton would flicker. */
  latestData: Result | undefined;
  /** Null unless the last run failed. */
  error: unknown;
  retry: () => void;
}

interface QueryOutcome<Result> {
  argumentsJson: string;
  result?: Result;
  error: unknown;
}

/**
 * Returns query's result and keeps it current. query must be a module-level function, and queryArguments must survive
 * JSON. A screen that is not focused catches up when it is, so that hidden screens never slow a tap. A part of
 * the result that did not change keeps its identity.
 */
export function useLiveQuery<Catalog, Arguments extends QueryArgument[], Result>(
  query: (reader: RecordReader<Catalog>, ...queryArguments: Arguments) => Promise<Result>,
  ...queryArguments: Arguments
): LiveQuery<Result> {
  const { database } = useWorkspace();
  const navigation = useContext(NavigationContext);
  const argumentsJson = JSON.stringify(queryArguments);
  const [outcome, setOutcome] = useState<QueryOutcome<Result>>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    const observer = new QueryObserver(database, {
      query: (reader: RecordReader<Catalog>) => query(reader, ...(JSON.parse(argumentsJson) as Arguments)),
      onResult: (result) => setOutcome((previous) => reuseEqualParts(previous, { argumentsJson, result, error: null })),
      onError: (error) => setOutcome({ argumentsJson, error }),
      isActive: () => navigation?.isFocused() ?? true,
    });
    const removeFocusListener = navigation?.addListener('focus', () => observer.refreshIfStale());
    return () => {
      removeFocusListener?.();
      observer.stop();
    };
  }, [database, navigation, query, argumentsJson, retryCount]);

  const retry = useCallback(() => setRetryCount((count) => count + 1), []);
  const isCurrent = outcome?.argumentsJson === argumentsJson;
  return {
    data: isCurrent ? outcome.result : undefined,
    latestData: outcome?.result,
    error: isCurrent ? outcome.error : null,
    retry,
  };
}
