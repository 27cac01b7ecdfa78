import { getMonthRange } from '@/domain/time/localDate';
import { buildSchedule, buildSchoolTerms, buildTerm } from '../../../dev/factories/schedule';
import { lacksTermDates } from './termCoverage';

const YEAR = { start: '2027-01-01', end: '2027-12-31' };
const terms = buildSchoolTerms(YEAR);

test('accepts a whole year of terms, with its holidays', () => {
  expect(lacksTermDates(buildSchedule({ terms }), YEAR)).toBe(false);
});

test.each([
  ['February', '2027-02-12', '2027-02-01'],
  ['April', '2027-03-25', '2027-04-01'],
  ['January', '2027-12-17', '2028-01-01'],
])('reports %s when the last term ends on %s', (_, lastDate, monthStart) => {
  const schedule = buildSchedule({ terms: terms.filter(({ end }) => end <= lastDate) });

  expect(lacksTermDates(schedule, getMonthRange(monthStart))).toBe(true);
});

test('reports a term that is missing between two others', () => {
  const schedule = buildSchedule({ terms: terms.filter(({ name }) => name !== 'Spring 2') });

  expect(lacksTermDates(schedule, getMonthRange('2027-03-01'))).toBe(true);
});

test.each([
  ['england', '2027-07-21', false],
  ['scotland', '2027-06-25', true],
] as const)('in %s, after a last term that ends on %s, returns %s for August', (nation, end, expected) => {
  const schedule = buildSchedule({ nation, terms: [buildTerm({ start: '2027-06-07', end })] });

  expect(lacksTermDates(schedule, getMonthRange('2027-08-01'))).toBe(expected);
});
