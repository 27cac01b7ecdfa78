import type { DiaryCandidate } from '@/domain/diary/diaryForm';
import { isOpenNap } from '@/domain/diary/naps';
import { addDays } from '@/domain/time/localDate';
import type { Child, DiaryEntry, Id, LocalDate, ParentAttendance, ParentChild } from '@/types/api';
import type { RecordReader } from '../RecordReader';
import { listDayAttendance } from './attendance';
import { listAllChildren } from './children';

const BOTTLE_HISTORY_DAY_COUNT = 7;
const OLDEST_FIRST = `data ->> 'occurredAt', id`;

/** One child's day. Both roles receive these fields. */
export interface DiaryDay {
  child: ParentChild;
  entries: DiaryEntry[];
  visits: ParentAttendance[];
}

export interface SleepingChild {
  child: Child;
  nap: DiaryEntry;
}

/** Returns the entries of date, oldest first. */
export function listDayEntries(reader: RecordReader, date: LocalDate): Promise<DiaryEntry[]> {
  return reader.list('diaryEntry', { index: 'records_by_date', fromDate: date, toDate: date, orderBy: OLDEST_FIRST });
}

/** Returns the child's entries of date, oldest first. */
export function listChildEntries(reader: RecordReader, childId: Id, date: LocalDate): Promise<DiaryEntry[]> {
  const filter = { index: 'records_by_child', childId, fromDate: date, toDate: date };
  return reader.list('diaryEntry', { ...filter, orderBy: OLDEST_FIRST });
}

export async function findDiaryDay(reader: RecordReader, childId: Id, date: LocalDate): Promise<DiaryDay | null> {
  const child = await reader.find('child', childId);
  return (
    child && {
      child,
      entries: await listChildEntries(reader, childId, date),
      visits: await reader.list('attendance', { childId, fromDate: date, toDate: date, excludeRejected: true }),
    }
  );
}

export async function listSleepingChildren(reader: RecordReader, today: LocalDate): Promise<SleepingChild[]> {
  const naps = (await listDayEntries(reader, today)).filter(isOpenNap);
  const children = await listAllChildren(reader);
  return children.flatMap((child) => naps.filter((nap) => nap.childId === child.id).map((nap) => ({ child, nap })));
}

/** Returns the child with childId or, if that is null, every child who is not archived: those who are in come first. */
export async function listDiaryCandidates(
  reader: RecordReader,
  date: LocalDate,
  childId: Id | null,
): Promise<DiaryCandidate[]> {
  const children = (await listAllChildren(reader)).filter((child) =>
    childId ? child.id === childId : !child.archived,
  );
  const visits = await listDayAttendance(reader, date);
  const profiles = await reader.list('childProfile');
  const openNaps = (await listDayEntries(reader, date)).filter(isOpenNap);
  const bottles = await reader.list('diaryEntry', {
    index: 'records_by_date',
    fromDate: addDays(date, -BOTTLE_HISTORY_DAY_COUNT),
    toDate: date,
    where: `data ->> 'kind' = 'bottle'`,
    orderBy: `data ->> 'occurredAt' DESC`,
  });

  return children
    .map((child) => {
      const belongsToChild = (record: { childId: Id }) => record.childId === child.id;
      return {
        child,
        dietaryNeeds: profiles.find(belongsToChild)?.dietaryNeeds ?? '',
        hasAttended: visits.some(belongsToChild),
        isIn: visits.filter(belongsToChild).some(({ checkOut }) => checkOut === null),
        isAsleep: openNaps.some(belongsToChild),
        lastMillilitres: bottles.find(belongsToChild)?.millilitres ?? null,
      };
    })
    .sort((first, second) => Number(second.isIn) - Number(first.isIn));
}

/** Returns the date of the child's most recent entry, or null if the childminder keeps no diary for them. */
export async function findLastDiaryDate(
  reader: RecordReader,
  childId: Id,
  today: LocalDate,
): Promise<LocalDate | null> {
  const filter = { index: 'records_by_child', childId, toDate: today };
  return (await reader.findFirst('diaryEntry', { ...filter, orderBy: 'date DESC' }))?.date ?? null;
}
