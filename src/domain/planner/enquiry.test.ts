import fc from 'fast-check';
import type { Child } from '@/types/api';
import { buildOwnChild } from '../../../dev/factories/ownChildren';
import { buildBookings, buildChild, buildSetting } from '../../../dev/factories/records';
import { buildAbsence, buildContract, buildContractBookings, buildSchedule } from '../../../dev/factories/schedule';
import { TODAY } from '../../../dev/testTime';
import { addDays } from '../time/localDate';
import { answerEnquiry, type Enquiry } from './enquiry';
import { createEnquirySchema, getWeeklyIncome } from './enquiryForm';
import { buildPlannerDay, type PlannerSource } from './plannerDay';

const bookings = buildBookings('08:00', '17:00', [1, 2, 3]);
const noah = buildChild({ firstName: 'Noah', dob: '2022-03-10', bookings });
const theo = buildChild({ firstName: 'Theo', dob: '2023-12-01', bookings });
const isla = buildChild({ firstName: 'Isla', dob: '2026-06-15', bookings });
const enquiry: Enquiry = { dob: '2024-11-20', requestedStart: null, bookings };

function buildSource(children: Child[], overrides: Partial<PlannerSource> = {}): PlannerSource {
  return { setting: buildSetting(), children, ownChildren: [], schedule: buildSchedule(), ...overrides };
}

test('answers today when there is room', () => {
  expect(answerEnquiry(buildSource([noah, theo]), enquiry, TODAY)).toMatchObject({ startDate: TODAY, clashes: [] });
});

test('waits for the 1 September after the eldest young child’s fifth birthday', () => {
  expect(answerEnquiry(buildSource([noah, theo, isla]), enquiry, TODAY)).toMatchObject({
    startDate: '2027-09-01',
    reasons: ['Noah stops counting as a young child'],
    clashes: [{ limitKind: 'young', weekdays: [1, 2, 3], range: { start: TODAY, end: '2027-08-31' } }],
  });
});

test('waits only until a school start', () => {
  const source = buildSource([{ ...noah, schoolStartDate: '2027-04-19' }, theo, isla]);

  expect(answerEnquiry(source, enquiry, TODAY)).toMatchObject({
    startDate: '2027-04-19',
    reasons: ['Noah starts school'],
  });
});

test('waits only until a contract has ended', () => {
  const schedule = buildSchedule({ contracts: [buildContract(theo, { endsOn: '2027-03-31' })] });

  expect(answerEnquiry(buildSource([noah, theo, isla], { schedule }), enquiry, TODAY).startDate).toBe('2027-04-01');
});

test('makes an unborn baby wait for another baby’s first birthday', () => {
  const answer = answerEnquiry(buildSource([isla]), { ...enquiry, dob: '2027-03-01' }, TODAY);

  expect(answer).toMatchObject({
    range: { start: '2027-03-01' },
    startDate: '2027-06-15',
    reasons: ['Isla turns one'],
  });
});

test('does not offer a place that a later contract takes', () => {
  const schedule = buildSchedule({ contracts: [buildContract(theo, { startsOn: '2027-05-03' })] });
  const source = buildSource([noah, isla, { ...theo, bookings: [] }], { schedule });

  expect(answerEnquiry(source, enquiry, TODAY).startDate).toBe('2027-09-01');
});

test('counts a term-time booking where no term dates are recorded', () => {
  const termBookings = buildContractBookings('08:00', '17:00', [1], 'term');
  const schedule = buildSchedule({ contracts: [buildContract(theo, { bookings: termBookings })] });

  expect(answerEnquiry(buildSource([noah, theo, isla], { schedule }), enquiry, TODAY).startDate).toBe('2027-09-01');
});

test('counts the childminder’s own child', () => {
  const source = buildSource([noah, theo], { ownChildren: [buildOwnChild()] });

  expect(answerEnquiry(source, enquiry, TODAY).startDate).toBe('2027-09-01');
});

test('names the children of every clashing weekday', () => {
  const zara = buildChild({ firstName: 'Zara', bookings: buildBookings('08:00', '17:00', [1]) });
  const source = buildSource([noah, theo, zara, { ...isla, bookings: buildBookings('08:00', '17:00', [2]) }]);

  expect(answerEnquiry(source, enquiry, TODAY).clashes).toMatchObject([
    { firstNames: ['Isla', 'Noah', 'Theo', 'Zara'] },
  ]);
});

test('does not treat an absence as a free place', () => {
  const schedule = buildSchedule({ absences: [buildAbsence(theo, { start: TODAY, end: '2027-12-31' })] });

  expect(answerEnquiry(buildSource([noah, theo, isla], { schedule }), enquiry, TODAY).startDate).toBe('2027-09-01');
});

test('fits hours that begin when the others end', () => {
  const eveningEnquiry = { ...enquiry, bookings: buildBookings('17:00', '19:00', [1]) };

  expect(answerEnquiry(buildSource([noah, theo, isla]), eveningEnquiry, TODAY).startDate).toBe(TODAY);
});

test('has no date while capacity stays full', () => {
  const source = buildSource([noah, theo], { setting: buildSetting({ capacity: 2 }) });

  expect(answerEnquiry(source, enquiry, TODAY)).toMatchObject({
    startDate: null,
    clashes: [{ limitKind: 'capacity' }],
  });
});

test('the Planner shows no clash with the new child on a date after the answer', () => {
  const dobArbitrary = fc.integer({ min: 1, max: 2500 }).map((dayCount) => addDays(TODAY, -dayCount));
  fc.assert(
    fc.property(fc.array(dobArbitrary, { maxLength: 5 }), dobArbitrary, fc.nat(400), (dobs, dob, dayCount) => {
      const children = dobs.map((childDob) => buildChild({ dob: childDob, bookings }));
      const newChild = buildChild({ dob, bookings });
      const { startDate } = answerEnquiry(buildSource(children), { ...enquiry, dob }, TODAY);
      fc.pre(startDate !== null);

      const { clashes } = buildPlannerDay(buildSource([...children, newChild]), addDays(startDate, dayCount));

      expect(clashes.flatMap(({ occupants }) => occupants.map(({ id }) => id))).not.toContain(newChild.id);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('prices a week at the hourly rate', () => {
  expect(getWeeklyIncome(buildBookings('08:00', '17:30', [1, 2]), 650)).toEqual({
    hoursHundredths: 1900,
    incomePence: 12350,
  });
});

test('reports an unreadable date of birth beside a school start date', () => {
  const values = { dob: 'soon', schoolStartDate: '2027-09-01', requestedStart: '', bookings, ratePence: '6' };

  expect(createEnquirySchema(TODAY).safeParse(values).error?.issues).toMatchObject([{ path: ['dob'] }]);
});
