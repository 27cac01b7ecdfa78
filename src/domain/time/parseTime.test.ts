import { parseTime } from './parseTime';

test.each([
  ['8', '08:00'],
  ['830', '08:30'],
  ['0830', '08:30'],
  [' 8.30 ', '08:30'],
  ['17:05', '17:05'],
  ['5:30 PM', '17:30'],
  ['12am', '00:00'],
  ['12pm', '12:00'],
])('parses "%s" as %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test.each(['', '24:00', '8:60', '8.5', '13pm', 'noon'])('refuses "%s"', (text) => {
  expect(parseTime(text)).toBeNull();
});
