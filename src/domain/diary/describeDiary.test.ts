import type { DiaryEntry } from '@/types/api';
import { buildDiaryEntry } from '../../../dev/factories/diary';
import { TODAY } from '../../../dev/testTime';
import { toTimestamp } from '../time/londonTime';
import { groupDiaryEvents, listHighlights } from './describeDiary';
import { isCheckDue } from './naps';

const [amara, theo, isla] = [{ id: 'amara' }, { id: 'theo' }, { id: 'isla' }];
const FIRST_NAMES = new Map([
  ['amara', 'Amara'],
  ['theo', 'Theo'],
  ['isla', 'Isla'],
]);

const listHighlightTexts = (entries: DiaryEntry[]) => listHighlights(entries, TODAY).map(({ text }) => text);
const listEventTexts = (entries: DiaryEntry[]) => groupDiaryEvents(entries, FIRST_NAMES).map(({ text }) => text);
const buildNap = (start: string, end: string) =>
  buildDiaryEntry(amara, 'nap', start, { endedAt: toTimestamp(TODAY, end) });

test('highlights lunch rather than a later snack', () => {
  const entries = [
    buildDiaryEntry(amara, 'meal', '12:00'),
    buildDiaryEntry(amara, 'meal', '15:00', { mealType: 'snack' }),
  ];

  expect(listHighlightTexts(entries)).toEqual(['Ate all of lunch']);
});

test('adds up the naps of a day', () => {
  expect(listHighlightTexts([buildNap('09:30', '10:00'), buildNap('12:30', '13:10')])).toEqual(['Slept 1h 10m']);
});

test('adds up the bottles of a day', () => {
  const bottles = [buildDiaryEntry(isla, 'bottle', '09:30'), buildDiaryEntry(isla, 'bottle', '14:30')];

  expect(listHighlightTexts(bottles)).toEqual(['2 bottles, 360 ml']);
});

test('does not describe an open nap of an earlier date as current', () => {
  expect(listHighlightTexts([buildDiaryEntry(amara, 'nap', '12:30', { date: '2027-01-11' })])).toEqual([]);
});

test('groups a meal that three children shared', () => {
  const entries = [amara, theo, isla].map((child) =>
    buildDiaryEntry(child, 'meal', '08:35', { mealType: 'breakfast' }),
  );

  expect(listEventTexts(entries)).toEqual(['Breakfast for 3 children']);
});

test('groups the start of two naps but not their different ends', () => {
  const entries = [buildNap('12:30', '13:10'), buildDiaryEntry(theo, 'nap', '12:30')];

  expect(listEventTexts(entries)).toEqual(['Amara and Theo fell asleep', 'Amara woke up']);
});

test.each([
  ['12:49', false],
  ['12:50', true],
])('at %s, a check after one at 12:40 is due: %s', (time, expectedIsDue) => {
  const nap = buildDiaryEntry(amara, 'nap', '12:30', { checkTimes: [toTimestamp(TODAY, '12:40')] });

  expect(isCheckDue(nap, toTimestamp(TODAY, time))).toBe(expectedIsDue);
});
