import { closureSchema, createAbsenceSchema, extraBookingSchema } from './scheduleForms';

const closure = { reason: '', start: '2027-02-15', end: '' };

test('a blank last day means a single day', () => {
  expect(closureSchema.parse(closure).end).toBe('2027-02-15');
});

test.each([
  ['2027-02-14', 'End on or after 15 Feb 2027.'],
  ['2207-02-19', 'End within a year of the first day.'],
  ['Friday', 'Enter a date, such as 4 Jan 2027.'],
])('the last day %s is refused', (end, message) => {
  expect(closureSchema.safeParse({ ...closure, end }).error?.issues).toMatchObject([{ path: ['end'], message }]);
});

test('a parent cannot report a day before today', () => {
  const values = { childId: 'child-id', kind: 'childSick', start: '2027-01-11', end: '', note: '' };

  expect(createAbsenceSchema('2027-01-12').safeParse(values).error?.issues).toMatchObject([{ path: ['start'] }]);
});

test('an extra booking must end after it starts', () => {
  const values = { childId: 'child-id', date: '2027-01-12', start: '1300', end: '9.00' };

  expect(extraBookingSchema.safeParse(values).error?.issues).toMatchObject([{ message: 'End after 13:00.' }]);
});
