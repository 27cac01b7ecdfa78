import { suggestPeriod } from './suggestPeriod';

const TODAY = '2027-01-12';

test.each([
  {
    name: 'this month to date if nothing is unbilled',
    history: { firstUnbilledDate: null, lastPeriod: null },
    expected: { start: '2027-01-01', end: TODAY },
  },
  {
    name: 'every complete month that has unbilled records',
    history: { firstUnbilledDate: '2026-11-16', lastPeriod: null },
    expected: { start: '2026-11-01', end: '2026-12-31' },
  },
  {
    name: 'last week after a weekly invoice',
    history: { firstUnbilledDate: '2027-01-05', lastPeriod: { start: '2026-12-28', end: '2027-01-03' } },
    expected: { start: '2027-01-04', end: '2027-01-10' },
  },
  {
    name: 'the rest of a partly billed month',
    history: { firstUnbilledDate: '2027-01-11', lastPeriod: { start: '2026-12-21', end: '2027-01-08' } },
    expected: { start: '2027-01-09', end: TODAY },
  },
  {
    name: 'a period with a record that the last invoice missed',
    history: { firstUnbilledDate: '2026-12-14', lastPeriod: { start: '2026-12-01', end: '2026-12-31' } },
    expected: { start: '2026-12-01', end: '2026-12-31' },
  },
])('suggests $name', ({ history, expected }) => {
  expect(suggestPeriod(history, TODAY)).toEqual(expected);
});
