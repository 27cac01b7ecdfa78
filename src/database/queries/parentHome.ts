import { formatDaySummary, getDaySummaryRange } from '@/domain/attendance/daySummary';
import { sortChildrenByName } from '@/domain/child/childName';
import { getScheduledDay, type ScheduledDay } from '@/domain/schedule/scheduledDay';
import type { Id, LocalDate, ParentAttendance, ParentChild, ParentContract } from '@/types/api';
import type { ParentRecordReader } from '../RecordReader';
import { loadSchedule } from './schedule';

export interface ChildDay {
  child: ParentChild;
  /** Earliest first. */
  visits: ParentAttendance[];
  scheduledDay: ScheduledDay<ParentContract>;
  summary: string;
}

/** Returns each linked child with their visits on date. Archived children come last. */
export async function listChildDays(reader: ParentRecordReader, date: LocalDate): Promise<ChildDay[]> {
  const children = sortChildrenByName(await reader.list('child'));
  const visits = await reader.list('attendance', { fromDate: date, toDate: date, orderBy: `data ->> 'checkIn'` });
  const schedule = await loadSchedule(reader, getDaySummaryRange(date));
  return children
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map((child) => {
      const childVisits = visits.filter((visit) => visit.childId === child.id);
      return {
        child,
        visits: childVisits,
        scheduledDay: getScheduledDay(schedule, child, date),
        summary: formatDaySummary(childVisits, child, schedule, date),
      };
    });
}

export function findParentChild(reader: ParentRecordReader, childId: Id): Promise<ParentChild | null> {
  return reader.find('child', childId);
}

/** Returns the child's newest limit visits, newest first. */
export function listVisits(reader: ParentRecordReader, childId: Id, limit: number): Promise<ParentAttendance[]> {
  return reader.list('attendance', { childId, limit, orderBy: `date DESC, data ->> 'checkIn' DESC` });
}
