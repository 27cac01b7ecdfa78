import { parseTimeRanges, parseWeekdays } from './parseSchedule';

test.each([
  ['Mon, Wed', [1, 3]],
  ['Tues & Thurs', [2, 4]],
  ['M/W/F', [1, 3, 5]],
  ['monday to thursday', [1, 2, 3, 4]],
  ['Mon–Tue and Fridays', [1, 2, 5]],
  ['Mon-Wed-Fri', [1, 3, 5]],
  ['Weekdays', [1, 2, 3, 4, 5]],
  ['', []],
])('parses the days %p', (text, expectedWeekdays) => {
  expect(parseWeekdays(text)).toEqual(expectedWeekdays);
});

test.each(['M T W', 'Fri-Mon', '3', 'term time'])('returns null for the days %p', (text) => {
  expect(parseWeekdays(text)).toBeNull();
});

test.each([
  ['08:00-17:30', '08:00', '17:30'],
  ['8am to 5.30pm', '08:00', '17:30'],
  ['8-5', '08:00', '17:00'],
  ['1 – 6', '13:00', '18:00'],
  ['8:00:00 AM-5:30:00 PM', '08:00', '17:30'],
  ['05:30-09:00', '05:30', '09:00'],
])('parses the times %p', (text, start, end) => {
  expect(parseTimeRanges(text)).toEqual([{ start, end }]);
});

test('parses two sessions in a day', () => {
  expect(parseTimeRanges('7.30-9, 3-6')).toEqual([
    { start: '07:30', end: '09:00' },
    { start: '15:00', end: '18:00' },
  ]);
});
