import { listUpcomingEvents, type UpcomingEvent } from '@/domain/planner/upcomingEvents';
import { sortChildrenByName } from '@/domain/child/childName';
import { addYears } from '@/domain/time/localDate';
import type { Absence, Id, LocalDate, ParentChild, Timestamp } from '@/types/api';
import type { ParentRecordReader, RecordReader } from '../RecordReader';
import { loadSchedule } from './schedule';

/** Returns the absences that end on or after today and that anyone but userId reported after reportedSince. */
export function listReportedAbsences(
  reader: RecordReader,
  { today, reportedSince, userId }: { today: LocalDate; reportedSince: Timestamp; userId: Id },
): Promise<Absence[]> {
  return reader.list('absence', {
    where: `data ->> 'end' >= ? AND data ->> 'reportedAt' > ? AND data ->> 'reportedByUserId' != ?`,
    parameters: [today, reportedSince, userId],
    index: 'absence_by_end',
    orderBy: `data ->> 'start'`,
  });
}

/** Returns the parent's children who still attend, and the coming year's dates on which they will not. */
export async function getFamilyCalendar(
  reader: ParentRecordReader,
  today: LocalDate,
): Promise<{ children: ParentChild[]; events: UpcomingEvent[] }> {
  const children = sortChildrenByName(await reader.list('child')).filter(({ archived }) => !archived);
  const schedule = await loadSchedule(reader, { start: today, end: addYears(today, 1) });
  return { children, events: listUpcomingEvents(schedule, children, today) };
}
