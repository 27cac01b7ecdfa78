import type { LocalTime } from '@/types/api';
import { buildOwnChild } from '../../../dev/factories/ownChildren';
import { buildBookings, buildChild, buildSetting } from '../../../dev/factories/records';
import {
  buildAbsence,
  buildClosure,
  buildExtraBooking,
  buildSchedule,
  buildTerm,
} from '../../../dev/factories/schedule';
import { TODAY } from '../../../dev/testTime';
import { buildPlannerDay, findClosedLabel, type PlannerSource } from './plannerDay';

const TODAY_ONLY = { start: TODAY, end: TODAY };

function buildBookedChild(start: LocalTime, end: LocalTime) {
  return buildChild({ bookings: buildBookings(start, end) });
}

const firstChild = buildBookedChild('08:00', '13:00');
const threeChildren = [firstChild, buildBookedChild('08:00', '13:00'), buildBookedChild('08:00', '13:00')];

function buildDay(overrides: Partial<PlannerSource>, date = TODAY) {
  const source = { setting: buildSetting(), children: threeChildren, ownChildren: [], schedule: buildSchedule() };
  return buildPlannerDay({ ...source, ...overrides }, date);
}

test('the head count is the most children at one time', () => {
  expect(buildDay({ children: [...threeChildren, buildBookedChild('13:00', '17:00')] }).headCount).toBe(3);
});

test('a clash covers only the times that overlap', () => {
  const { clashes } = buildDay({ children: [...threeChildren, buildBookedChild('12:00', '17:00')] });

  expect(clashes).toMatchObject([{ limitKind: 'young', time: { start: '12:00', end: '13:00' } }]);
});

test('a clash that grows is reported once, at its highest', () => {
  const children = [...threeChildren, buildBookedChild('09:00', '13:00'), buildBookedChild('10:00', '11:00')];

  expect(buildDay({ children }).clashes).toMatchObject([
    { time: { start: '09:00', end: '13:00' }, occupants: { length: 5 } },
  ]);
});

test('an absent child is listed but not counted', () => {
  const day = buildDay({ schedule: buildSchedule({ absences: [buildAbsence(firstChild, TODAY_ONLY)] }) });

  expect(day).toMatchObject({ headCount: 2, entries: { length: 3 } });
});

test('an own child counts towards ratios but not capacity', () => {
  const day = buildDay({ setting: buildSetting({ capacity: 3 }), ownChildren: [buildOwnChild()] });

  expect(day.clashes.map(({ limitKind }) => limitKind)).toEqual(['young']);
});

test('an own child who is home in the holidays is not counted in term time', () => {
  const ownChildren = [buildOwnChild({ isAlwaysPresent: false, isPresentInHolidays: true })];

  expect(buildDay({ ownChildren, schedule: buildSchedule({ terms: [buildTerm(TODAY_ONLY)] }) }).clashes).toEqual([]);
});

test('own children alone make no clash outside working hours', () => {
  const ownChildren = [buildOwnChild({ dob: '2026-08-01' }), buildOwnChild({ dob: '2026-08-01' })];

  expect(buildDay({ children: [firstChild], ownChildren }).clashes).toMatchObject([
    { time: { start: '08:00', end: '13:00' } },
  ]);
});

test('a closure leaves nobody expected', () => {
  expect(buildDay({ schedule: buildSchedule({ closures: [buildClosure(TODAY_ONLY)] }) }).headCount).toBe(0);
});

test('a bank holiday is closed', () => {
  expect(findClosedLabel(buildDay({}, '2027-05-03'))).toBe('Bank holiday');
});

test('an extra booking opens a bank holiday', () => {
  const schedule = buildSchedule({ extraBookings: [buildExtraBooking(firstChild, '2027-05-03')] });

  expect(findClosedLabel(buildDay({ schedule }, '2027-05-03'))).toBeUndefined();
});
