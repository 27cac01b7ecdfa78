import { formatRenewalDate } from './renewal';

test.each([
  ['2027-01-11', 'Was due 11 Jan 2027'],
  ['2027-01-12', 'Due today'],
  ['2027-03-13', 'Due in 60 days, 13 Mar 2027'],
  ['2027-03-14', 'Due 14 Mar 2027'],
])('on 12 January 2027, a renewal of %s reads "%s"', (dueDate, expectedText) => {
  expect(formatRenewalDate({ id: 'insurance', name: 'Insurance', dueDate }, '2027-01-12')).toBe(expectedText);
});
