import { isOldEnoughForSchool } from './schoolStartDate';

test.each([
  ['2024-01-12', true],
  ['2024-01-13', false],
  ['12.1', false],
])('isOldEnoughForSchool(%s) on 2027-01-12 is %s', (dobText, expected) => {
  expect(isOldEnoughForSchool(dobText, '2027-01-12')).toBe(expected);
});
