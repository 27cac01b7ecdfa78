import { sortChildrenByName } from '@/domain/child/childName';
import type { Id, LocalDate, ParentAttendance, ParentChild } from '@/types/api';
import type { ParentRecordReader } from '../RecordReader';

export interface ChildDay {
  child: ParentChild;
  /** Earliest first. */
  visits: ParentAttendance[];
}

/** Returns each linked child with their visits on date. Archived children come last. */
export async function listChildDays(reader: ParentRecordReader, date: LocalDate): Promise<ChildDay[]> {
  const children = sortChildrenByName(await reader.list('child'));
  const visits = await reader.list('attendance', { fromDate: date, toDate: date, orderBy: `data ->> 'checkIn'` });
  return children
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map((child) => ({ child, visits: visits.filter((visit) => visit.childId === child.id) }));
}

export function findParentChild(reader: ParentRecordReader, childId: Id): Promise<ParentChild | null> {
  return reader.find('child', childId);
}

/** Returns the child's newest limit visits, newest first. */
export function listVisits(reader: ParentRecordReader, childId: Id, limit: number): Promise<ParentAttendance[]> {
  return reader.list('attendance', { childId, limit, orderBy: `date DESC, data ->> 'checkIn' DESC` });
}
