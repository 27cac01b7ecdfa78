import { getShortChildName, matchesChildName } from './childName';

const child = { firstName: 'Zoë', lastName: 'O’Brien' };

test('shortens the last name to its initial', () => {
  expect(getShortChildName(child)).toBe('Zoë O.');
});

test.each(['', 'zoe', ' OBRIEN ', "o'b", 'brien zo'])('matches the search text "%s"', (searchText) => {
  expect(matchesChildName(child, searchText)).toBe(true);
});

test.each(['zara', 'zoe smith', '%'])('does not match the search text "%s"', (searchText) => {
  expect(matchesChildName(child, searchText)).toBe(false);
});
