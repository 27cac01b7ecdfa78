import { useState } from 'react';

import { listAllChildren } from '@/database/queries/children';
import { matchesChildName } from '@/domain/child/childName';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Id } from '@/types/api';

export function useChildList() {
  const { data: allChildren, error, retry } = useLiveQuery(listAllChildren);
  const [searchText, setSearchText] = useState('');
  const [isArchiveRequested, setIsArchiveRequested] = useState(false);
  const [selectedId, setSelectedId] = useState<Id>();

  const archivedCount = allChildren?.filter((child) => child.archived).length ?? 0;
  const isArchiveShown = isArchiveRequested && archivedCount > 0;
  const searchedChildren = allChildren?.filter((child) => child.archived === isArchiveShown);

  return {
    error,
    retry,
    searchText,
    setSearchText,
    archivedCount,
    isArchiveShown,
    setIsArchiveRequested,
    children: searchedChildren?.filter((child) => matchesChildName(child, searchText)),
    selectedChild: searchedChildren?.find(({ id }) => id === selectedId) ?? searchedChildren?.[0],
    setSelectedId,
  };
}
