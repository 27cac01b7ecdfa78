import { useState } from 'react';
import type { RecordReader } from '@/database/RecordReader';
import { useLiveQuery, type LiveQuery } from './useLiveQuery';

const PAGE_SIZE = 20;

interface PagedQuery<Item> extends LiveQuery<Item[]> {
  /** Loads one more page, if there is one. */
  loadMore: () => void;
}

/** A live query for a long list. query returns at most limit items; a change of filter returns to the first page. */
export function usePagedQuery<Catalog, Filter extends string | object | null, Item>(
  query: (reader: RecordReader<Catalog>, filter: Filter, limit: number) => Promise<Item[]>,
  filter: Filter,
): PagedQuery<Item> {
  const filterJson = JSON.stringify(filter);
  const [extension, setExtension] = useState({ filterJson, limit: PAGE_SIZE });
  if (extension.filterJson !== filterJson) {
    setExtension({ filterJson, limit: PAGE_SIZE });
  }
  const { limit } = extension;
  const liveQuery = useLiveQuery(query, filter, limit);

  return {
    ...liveQuery,
    data: limit > PAGE_SIZE ? liveQuery.latestData : liveQuery.data,
    loadMore() {
      if (liveQuery.data && liveQuery.data.length >= limit) {
        setExtension({ filterJson, limit: limit + PAGE_SIZE });
      }
    },
  };
}
