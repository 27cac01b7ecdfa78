import { listDayAttendance } from '@/database/queries/attendance';
import type { RecordReader } from '@/database/RecordReader';
import { listCareTimelineEvents } from '@/screens/care/todaySources';
import { listDiaryEvents } from '@/screens/diary/diaryEvents';
import type { LocalDate, Timestamp } from '@/types/api';

/** One row of "So far today". */
export interface TimelineEvent {
  key: string;
  occurredAt: Timestamp;
  text: string;
}

type TimelineSource = (reader: RecordReader, date: LocalDate) => Promise<TimelineEvent[]>;

async function listAttendanceEvents(reader: RecordReader, date: LocalDate): Promise<TimelineEvent[]> {
  const records = await listDayAttendance(reader, date);
  const children = await reader.listByIds(
    'child',
    records.map(({ childId }) => childId),
  );
  return children.flatMap(({ id: childId, firstName }) =>
    records
      .filter((record) => record.childId === childId)
      .flatMap(({ id, checkIn, checkOut }) => [
        { key: `${id}:checkIn`, occurredAt: checkIn, text: `${firstName} checked in` },
        ...(checkOut ? [{ key: `${id}:checkOut`, occurredAt: checkOut, text: `${firstName} checked out` }] : []),
      ]),
  );
}

const TIMELINE_SOURCES: readonly TimelineSource[] = [listAttendanceEvents, listCareTimelineEvents, listDiaryEvents];

/** Returns the events of date, newest first. */
export async function listTimelineEvents(reader: RecordReader, date: LocalDate): Promise<TimelineEvent[]> {
  const events = (await Promise.all(TIMELINE_SOURCES.map((listEvents) => listEvents(reader, date)))).flat();
  return events.sort((first, second) => first.occurredAt.localeCompare(second.occurredAt)).reverse();
}
