import { buildBlankForm, getProgressCheckState, pickValidChanges } from './progressCheck';

const savedValues = buildBlankForm('2027-01-12');

test.each([
  ['2026-03-09', 'upcoming'],
  ['2026-03-10', 'due'],
  ['2027-03-09', 'due'],
  ['2027-03-10', 'missed'],
])('on %s, the check of a child born on 10 March 2024 is %s', (today, expectedState) => {
  expect(getProgressCheckState('2024-03-10', null, today)).toBe(expectedState);
});

test('picks only the changed fields, trimmed', () => {
  expect(pickValidChanges(savedValues, { ...savedValues, plan: ' Sand timer ' })).toEqual({ plan: 'Sand timer' });
});

test('an invalid date does not stop text from being saved', () => {
  expect(pickValidChanges(savedValues, { ...savedValues, date: '31.2', plan: 'Timer' })).toEqual({ plan: 'Timer' });
});
