import { randomUUID } from 'node:crypto';
import { addMinutes } from 'date-fns';
import { addDays, addMonths, countMonthsBetween, getWeekday } from '@/domain/time/localDate';
import { toTimestamp } from '@/domain/time/londonTime';
import type { Attendance, Child, DiaryEntry, LocalDate, LocalTime, Portion } from '@/types/api';
import { buildDiaryEntry, buildProgressCheck } from '../factories/diary';
import type { Demo } from './Demo';

const HISTORY_DAY_COUNT = 14;
const SCHOOL_AGE_MONTHS = 60;
const TODDLER_AGE_MONTHS = 36;
const BOTTLE_AGE_MONTHS = 15;
const CHECK_INTERVAL_MINUTES = 10;
const PORTIONS: Portion[] = ['all', 'most', 'all', 'some'];
const LUNCHES = [
  'Fish pie and peas',
  'Lentil dhal with rice',
  'Chicken and vegetable pasta',
  'Jacket potato and beans',
  'Shepherd’s pie and carrots',
];

function buildNap(child: Child, date: LocalDate, time: LocalTime, minuteCount: number): DiaryEntry {
  const getTimeAfter = (minutes: number) => addMinutes(toTimestamp(date, time), minutes).toISOString();
  const checkCount = Math.ceil(minuteCount / CHECK_INTERVAL_MINUTES) - 1;
  return buildDiaryEntry(child, 'nap', time, {
    date,
    endedAt: getTimeAfter(minuteCount),
    checkTimes: Array.from({ length: checkCount }, (_, index) => getTimeAfter((index + 1) * CHECK_INTERVAL_MINUTES)),
  });
}

function buildWholeDay(child: Child, date: LocalDate): DiaryEntry[] {
  const ageMonths = countMonthsBetween(child.dob, date);
  const weekday = getWeekday(date);
  const portion = PORTIONS[(ageMonths + weekday) % PORTIONS.length];
  const meals = [
    buildDiaryEntry(child, 'meal', '08:35', { date, mealType: 'breakfast', note: 'Toast and banana' }),
    buildDiaryEntry(child, 'meal', '10:15', { date, mealType: 'snack', portion, note: 'Apple and breadsticks' }),
    buildDiaryEntry(child, 'meal', '11:50', { date, portion, note: LUNCHES[weekday % LUNCHES.length] }),
    buildDiaryEntry(child, 'meal', '16:15', { date, mealType: 'tea', portion: 'most', note: 'Pitta and cucumber' }),
  ];
  const toddlerCare = [
    buildDiaryEntry(child, 'nappy', '10:40', { date }),
    buildNap(child, date, '12:30', 70),
    buildDiaryEntry(child, 'nappy', '13:50', { date, nappyType: 'soiled' }),
  ];
  const bottles = ['09:30', '14:30'].map((time) => buildDiaryEntry(child, 'bottle', time, { date }));
  return [
    ...(ageMonths < SCHOOL_AGE_MONTHS ? meals : []),
    ...(ageMonths < TODDLER_AGE_MONTHS ? toddlerCare : []),
    ...(ageMonths < BOTTLE_AGE_MONTHS ? bottles : []),
  ];
}

/** Returns the part of the child's day that happened during visit and before now. */
function buildVisitEntries(child: Child, visit: Attendance, now: Date): DiaryEntry[] {
  const end = visit.checkOut ?? now.toISOString();
  return buildWholeDay(child, visit.date)
    .filter(({ occurredAt }) => visit.checkIn <= occurredAt && occurredAt <= end)
    .map((entry) => ({
      ...entry,
      endedAt: entry.endedAt !== null && entry.endedAt <= end ? entry.endedAt : null,
      checkTimes: entry.checkTimes.filter((checkTime) => checkTime <= end),
    }));
}

export async function seedDiary({ childminder, children, attendance, now, today }: Demo): Promise<void> {
  const recentVisits = attendance.filter(({ date }) => date >= addDays(today, -HISTORY_DAY_COUNT));
  const entries = Object.values(children).flatMap((child) =>
    recentVisits.filter(({ childId }) => childId === child.id).flatMap((visit) => buildVisitEntries(child, visit, now)),
  );
  await childminder.api.createAll('diaryEntry', entries);
}

/** Theo's check is shared and Amara's is due. One renewal is near enough for a reminder. */
export async function seedInspectionRecords({ childminder, children, today }: Demo): Promise<void> {
  await childminder.api.create('progressCheck', buildProgressCheck(children.theo, addMonths(today, -8)));
  await childminder.api.createAll('renewal', [
    { id: randomUUID(), name: 'Insurance', dueDate: addDays(today, 24) },
    { id: randomUUID(), name: 'ICO fee', dueDate: addMonths(today, 5) },
    { id: randomUUID(), name: 'Paediatric first aid', dueDate: addMonths(today, 19) },
  ]);
}
