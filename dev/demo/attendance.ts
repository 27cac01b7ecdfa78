import { createHash } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { addDays, getWeekday, listDates } from '@/domain/time/localDate';
import { toLocalDate, toLocalTime, toTimestamp } from '@/domain/time/londonTime';
import type { Attendance, Child, LocalDate, LocalTime } from '@/types/api';
import type { ApiClient } from '../api/ApiClient';
import { buildAttendance } from '../factories/records';
import { listGuardianNames, type ChildKey } from './families';

const HISTORY_DAY_COUNT = 56;

// Minutes after the booked time. One departure in sixteen is late enough for a fee.
const ARRIVAL_DELAYS = [-4, -2, -1, 0, 0, 0, 1, 2, 3, 5, 6, 9];
const DEPARTURE_DELAYS = [-14, -9, -6, -5, -4, -3, -2, -2, -1, 0, 0, 0, 2, 4, 5, 20];
const TODAY_ARRIVAL_DELAYS: Record<ChildKey, number> = { amara: -2, theo: 6, isla: 1, noah: 12, freya: -1, zara: 3 };
const TODAY_DEPARTURE_DELAY = 2;

/** Picks an item that depends only on seed, so that screenshots are the same in every run. */
function pickItem<Item>(items: Item[], seed: string): Item {
  const index = createHash('sha256').update(seed).digest().readUInt16BE() % items.length;
  return items[index] as Item;
}

function shiftTime(date: LocalDate, time: LocalTime, minuteCount: number): LocalTime {
  return toLocalTime(addMinutes(toTimestamp(date, time), minuteCount));
}

/** Returns the part of the child's booked visit on date that has happened by now. */
function buildVisit(childKey: ChildKey, child: Child, date: LocalDate, now: Date): Attendance[] {
  const booking = child.bookings.find(({ weekday }) => weekday === getWeekday(date));
  if (!booking) {
    return [];
  }
  const isToday = date === toLocalDate(now);
  const hasPassed = (time: LocalTime) => !isToday || time <= toLocalTime(now);
  const seed = `${childKey} ${date}`;
  const arrivalDelay = isToday ? TODAY_ARRIVAL_DELAYS[childKey] : pickItem(ARRIVAL_DELAYS, `${seed} arrival`);
  const departureDelay = isToday ? TODAY_DEPARTURE_DELAY : pickItem(DEPARTURE_DELAYS, `${seed} departure`);
  const start = shiftTime(date, booking.start, arrivalDelay);
  const end = shiftTime(date, booking.end, departureDelay);

  if (hasPassed(end)) {
    return [buildAttendance(child, { date, start, end }, { collectedBy: pickItem(listGuardianNames(childKey), seed) })];
  }
  return hasPassed(start) ? [buildAttendance(child, { date, start })] : [];
}

/** Removes the check-out from the child's last visit before today, for Today to flag. */
function removeLastCheckOut(records: Attendance[], child: Child, today: LocalDate): Attendance[] {
  const lastRecord = records.filter((record) => record.childId === child.id && record.date < today).at(-1);
  return records.map((record) =>
    record === lastRecord ? { ...record, checkOut: null, late: false, collectedBy: '' } : record,
  );
}

export function seedAttendance(api: ApiClient, children: Record<ChildKey, Child>, now: Date): Promise<Attendance[]> {
  const today = toLocalDate(now);
  const childKeys = Object.keys(children) as ChildKey[];
  const records = listDates({ start: addDays(today, -HISTORY_DAY_COUNT), end: today }).flatMap((date) =>
    childKeys.flatMap((childKey) => buildVisit(childKey, children[childKey], date, now)),
  );
  return api.createAll('attendance', removeLastCheckOut(records, children.zara, today));
}
