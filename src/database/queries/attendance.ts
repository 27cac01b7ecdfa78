import { getAttendanceStatus, isOpenOn, type VisitTimes } from '@/domain/attendance/attendanceStatus';
import { getCareTerms, type CareTerms } from '@/domain/attendance/careTerms';
import { findUsualCollector, type Collection, type RegisterEntry } from '@/domain/attendance/register';
import { pickOutdatedTerms, type TermsChange } from '@/domain/attendance/termsChange';
import { isOverlapping } from '@/domain/attendance/visitValidation';
import { getScheduledDay } from '@/domain/schedule/scheduledDay';
import { addDays, type DateRange } from '@/domain/time/localDate';
import { toLocalDate } from '@/domain/time/londonTime';
import type { Attendance, Child, Id, LocalDate } from '@/types/api';
import type { RecordFilter, RecordReader } from '../RecordReader';
import { listAllChildren, listFamilyMembersOfAll } from './children';
import { loadSchedule } from './schedule';
import { getSetting } from './setting';

const COLLECTION_HISTORY_DAY_COUNT = 14;
const NEWEST_FIRST = `date DESC, data ->> 'checkIn' DESC`;
const IS_UNDER_CONTRACT = `EXISTS (
  SELECT 1 FROM records AS contract WHERE contract.entity = 'contract' AND contract.child_id = records.child_id
    AND records.date BETWEEN contract.data ->> 'startsOn' AND coalesce(contract.data ->> 'endsOn', records.date))`;
const OPEN_RECORDS: RecordFilter = { where: `data ->> 'checkOut' IS NULL`, index: 'open_attendance_by_date' };

/** Loads the records that decide terms once, and returns a function that gives any child's terms for a date in range. */
async function loadCareTermsLookup(
  reader: RecordReader,
  range: DateRange,
): Promise<(child: Child, date: LocalDate) => CareTerms> {
  const setting = await getSetting(reader);
  const schedule = await loadSchedule(reader, range);
  return (child, date) => getCareTerms({ child, setting, schedule }, date);
}

export async function loadCareTerms(reader: RecordReader, child: Child, date: LocalDate): Promise<CareTerms> {
  const getTerms = await loadCareTermsLookup(reader, { start: date, end: date });
  return getTerms(child, date);
}

/** Returns the records of date, without those that the server rejected as duplicates of another device's. */
export async function listDayAttendance(reader: RecordReader, date: LocalDate): Promise<Attendance[]> {
  const filter = { fromDate: date, toDate: date };
  const records = await reader.list('attendance', { ...filter, orderBy: `data ->> 'checkIn'` });
  const acceptedRecords = await reader.list('attendance', { ...filter, excludeRejected: true });
  return records.filter(
    (record) =>
      acceptedRecords.some(({ id }) => id === record.id) ||
      !acceptedRecords.some((accepted) => accepted.childId === record.childId && isOverlapping(accepted, record)),
  );
}

function listRecentCollections(reader: RecordReader, date: LocalDate) {
  return reader.selectColumns<Collection & { childId: Id }>(
    'attendance',
    `child_id AS childId, date, data ->> 'collectedBy' AS collectedBy`,
    { fromDate: addDays(date, -COLLECTION_HISTORY_DAY_COUNT), toDate: date },
    'ORDER BY date DESC',
  );
}

/** Returns an entry for each child who is not archived or who attended on date, by name. */
export async function listRegisterEntries(reader: RecordReader, date: LocalDate): Promise<RegisterEntry[]> {
  const dayRecords = await listDayAttendance(reader, date);
  const children = (await listAllChildren(reader)).filter(
    (child) => !child.archived || dayRecords.some(({ childId }) => childId === child.id),
  );
  const schedule = await loadSchedule(reader, { start: date, end: date });
  const collections = await listRecentCollections(reader, date);
  const familyMembers = await listFamilyMembersOfAll(
    reader,
    children.map(({ id }) => id),
  );

  return children.map((child) => {
    const { bookings, missedKind, absence } = getScheduledDay(schedule, child, date);
    const records = dayRecords.filter(({ childId }) => childId === child.id);
    const family = familyMembers.filter(({ link }) => link.childId === child.id);
    return {
      child,
      bookings,
      missedKind,
      absence,
      records,
      family,
      status: getAttendanceStatus(records, bookings, date, missedKind),
      openRecord: records.find((record) => isOpenOn(record, date)),
      usualCollector: findUsualCollector(
        family.map(({ guardian }) => guardian),
        collections.filter(({ childId }) => childId === child.id),
        date,
      ),
    };
  });
}

/** Returns the open record of each child who is in on date. */
export async function listOpenAttendance(reader: RecordReader, date: LocalDate): Promise<Attendance[]> {
  return (await listDayAttendance(reader, date)).filter((record) => isOpenOn(record, date));
}

/** Returns the open records from before today, newest first. */
export function listMissingCheckOuts(reader: RecordReader, today: LocalDate): Promise<Attendance[]> {
  return reader.list('attendance', {
    ...OPEN_RECORDS,
    toDate: addDays(today, -1),
    excludeRejected: true,
    orderBy: 'date DESC',
  });
}

export function listChildAttendance(reader: RecordReader, childId: Id, limit: number): Promise<Attendance[]> {
  return reader.list('attendance', { childId, orderBy: NEWEST_FIRST, limit });
}

/** Returns the child's records that could overlap visit: those of its dates, and the last one before them. */
export async function listAdjacentAttendance(
  reader: RecordReader,
  childId: Id,
  visit: VisitTimes,
): Promise<Attendance[]> {
  const filter = { childId, excludeRejected: true };
  const toDate = toLocalDate(visit.checkOut ?? visit.checkIn);
  return [
    ...(await reader.list('attendance', { ...filter, fromDate: visit.date, toDate })),
    ...(await reader.list('attendance', {
      ...filter,
      toDate: addDays(visit.date, -1),
      orderBy: NEWEST_FIRST,
      limit: 1,
    })),
  ];
}

interface OutdatedAttendance {
  record: Attendance;
  /** The current value of each term that differs from the record's copy. */
  terms: Partial<CareTerms>;
}

/** Returns the uninvoiced records that change would alter, oldest first. A contract's terms price its own dates. */
export async function listOutdatedAttendance(
  reader: RecordReader,
  change: TermsChange,
  fromDate?: LocalDate,
): Promise<OutdatedAttendance[]> {
  const children = await listAllChildren(reader);
  const records = await reader.list('attendance', {
    childId: change.childId,
    fromDate,
    where: `data ->> 'invoiceId' IS NULL AND NOT ${IS_UNDER_CONTRACT}`,
    joinedEntities: ['contract'],
    excludeRejected: true,
    orderBy: 'date',
  });
  const [firstRecord, lastRecord] = [records[0], records[records.length - 1]];
  if (!firstRecord || !lastRecord) {
    return [];
  }
  const getTerms = await loadCareTermsLookup(reader, { start: firstRecord.date, end: lastRecord.date });
  return records.flatMap((record) => {
    const child = children.find(({ id }) => id === record.childId);
    const terms = child ? pickOutdatedTerms(change, child, record, getTerms(child, record.date)) : {};
    return Object.keys(terms).length > 0 ? [{ record, terms }] : [];
  });
}
