import fc from 'fast-check';
import { buildAttendance, buildChild, type Visit } from '../../../dev/factories/records';
import { isOverlapping, validateVisit } from './visitValidation';

const TODAY = '2027-01-12';
const YESTERDAY = '2027-01-11';
const child = buildChild();

function validateAtNoon(visit: Visit, otherVisits: Visit[] = []) {
  const otherRecords = otherVisits.map((other) => buildAttendance(child, other));
  validateVisit(buildAttendance(child, visit), { firstName: 'Amara', otherRecords, now: new Date(`${TODAY}T12:00Z`) });
}

test.each<[string, Visit, Visit[], string]>([
  ['a check-in 6 minutes ahead', { date: TODAY, start: '12:06' }, [], 'hasn’t happened yet'],
  ['a check-out 6 minutes ahead', { date: TODAY, start: '08:00', end: '12:06' }, [], 'hasn’t happened yet'],
  ['a check-out before its check-in', { date: TODAY, start: '08:00', end: '07:59' }, [], 'before check-in at 08:00'],
  ['a second open record', { date: TODAY, start: '07:00' }, [{ date: TODAY, start: '08:00' }], 'already checked in'],
  [
    'a check-in during another visit',
    { date: TODAY, start: '08:59' },
    [{ date: TODAY, start: '08:00', end: '09:00' }],
    'overlaps Amara’s visit on Tue 12 Jan, 08:00–09:00',
  ],
])('rejects %s', (_description, visit, otherVisits, expectedMessage) => {
  expect(() => validateAtNoon(visit, otherVisits)).toThrow(expectedMessage);
});

test.each<[string, Visit, Visit[]]>([
  ['a check-in 5 minutes ahead', { date: TODAY, start: '12:05' }, []],
  [
    'a check-in at the last check-out',
    { date: TODAY, start: '09:00' },
    [{ date: TODAY, start: '08:00', end: '09:00' }],
  ],
  ['a check-in after a missing check-out', { date: TODAY, start: '00:00' }, [{ date: YESTERDAY, start: '08:00' }]],
  [
    'an earlier visit while the child is in',
    { date: TODAY, start: '06:00', end: '07:00' },
    [{ date: TODAY, start: '08:00' }],
  ],
])('accepts %s', (_description, visit, otherVisits) => {
  expect(() => validateAtNoon(visit, otherVisits)).not.toThrow();
});

test('two visits overlap exactly when they share an hour', () => {
  const hoursArbitrary = fc
    .tuple(fc.integer({ min: 10, max: 16 }), fc.integer({ min: 1, max: 6 }))
    .map(([start, hourCount]) => Array.from({ length: hourCount }, (_, index) => start + index));
  const buildVisit = (hours: number[]) =>
    buildAttendance(child, { date: TODAY, start: `${Math.min(...hours)}:00`, end: `${Math.max(...hours) + 1}:00` });

  fc.assert(
    fc.property(hoursArbitrary, hoursArbitrary, (first, second) => {
      expect(isOverlapping(buildVisit(first), buildVisit(second))).toBe(first.some((hour) => second.includes(hour)));
    }),
    { seed: 1 },
  );
});
