import { formatAge, formatLongAge } from './age';

const TODAY = '2027-01-12';

test.each([
  ['2024-09-03', '2y 4m', '2 years 4 months'],
  ['2026-01-12', '1y', '1 year'],
  ['2026-01-13', '11m', '11 months'],
  ['2027-01-01', '0m', 'Under a month'],
])('formats the age of a child born on %s', (dob, expectedShortAge, expectedLongAge) => {
  expect([formatAge(dob, TODAY), formatLongAge(dob, TODAY)]).toEqual([expectedShortAge, expectedLongAge]);
});
