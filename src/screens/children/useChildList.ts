import { useState } from 'react';

import { listAllChildren } from '@/database/queries/children';
import { listContracts } from '@/database/queries/contracts';
import type { RecordReader } from '@/database/RecordReader';
import { matchesChildName } from '@/domain/child/childName';
import { listWeeklyBookings } from '@/domain/schedule/scheduledDay';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useToday } from '@/hooks/useNow';
import type { Child, LocalDate } from '@/types/api';

import { useSelectedChildId } from './childSelection';

/** Replaces each child's bookings with the weekly pattern in force today, for display. */
async function listChildrenWithCurrentBookings(reader: RecordReader, today: LocalDate): Promise<Child[]> {
  const contracts = await listContracts(reader);
  return (await listAllChildren(reader)).map((child) => ({
    ...child,
    bookings: listWeeklyBookings(contracts, child, today),
  }));
}

export function useChildList() {
  const { data: allChildren, error, retry } = useLiveQuery(listChildrenWithCurrentBookings, useToday());
  const [searchText, setSearchText] = useState('');
  const [isArchiveRequested, setIsArchiveRequested] = useState(false);
  const selectedId = useSelectedChildId();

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
  };
}
