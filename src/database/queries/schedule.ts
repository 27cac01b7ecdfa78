import type { Schedule } from '@/domain/schedule/scheduledDay';
import type { DateRange } from '@/domain/time/localDate';
import type { Id, ParentContract } from '@/types/api';
import type { ListOptions, ParentRecordReader, RecordReader } from '../RecordReader';
import { getParentSetting } from './setting';

function getOverlapOptions(entity: 'term' | 'closure' | 'absence', { start, end }: DateRange): ListOptions {
  return {
    where: `data ->> 'end' >= ? AND data ->> 'start' <= ?`,
    parameters: [start, end],
    index: `${entity}_by_end`,
    orderBy: `data ->> 'start'`,
    excludeRejected: true,
  };
}

/** Loads the records that touch range, for either role: those of every child, or of childId alone. */
export function loadSchedule(reader: RecordReader, range: DateRange, childId?: Id): Promise<Schedule>;
export function loadSchedule(
  reader: ParentRecordReader,
  range: DateRange,
  childId?: Id,
): Promise<Schedule<ParentContract>>;
export async function loadSchedule(
  roleReader: RecordReader | ParentRecordReader,
  range: DateRange,
  childId?: Id,
): Promise<Schedule<ParentContract>> {
  // The childminder's records have every field of the parent's that is read here.
  const reader = roleReader as ParentRecordReader;
  return {
    nation: (await getParentSetting(reader)).nation,
    contracts: await reader.list('contract', {
      childId,
      where: `data ->> 'startsOn' <= ?`,
      parameters: [range.end],
      orderBy: `data ->> 'startsOn'`,
      excludeRejected: true,
    }),
    terms: await reader.list('term', getOverlapOptions('term', range)),
    closures: await reader.list('closure', getOverlapOptions('closure', range)),
    absences: await reader.list('absence', { ...getOverlapOptions('absence', range), childId }),
    extraBookings: await reader.list('extraBooking', {
      childId,
      fromDate: range.start,
      toDate: range.end,
      excludeRejected: true,
    }),
  };
}
