import type { Child, DiaryKind } from '@/types/api';
import { buildDiaryEntry } from '../../../dev/factories/diary';
import { buildChild } from '../../../dev/factories/records';
import { TODAY } from '../../../dev/testTime';
import { toTimestamp } from '../time/londonTime';
import {
  buildEditForm,
  buildNewForm,
  createDiarySchema,
  guessMealType,
  isPreselected,
  type DiaryCandidate,
  type DiaryForm,
} from './diaryForm';

const getNow = () => new Date(toTimestamp(TODAY, '14:00'));

function buildCandidate(overrides: Partial<DiaryCandidate> = {}, childOverrides: Partial<Child> = {}): DiaryCandidate {
  const child = buildChild({ dob: '2026-02-01', ...childOverrides });
  return {
    child,
    dietaryNeeds: '',
    hasAttended: true,
    isIn: true,
    isAsleep: false,
    lastMillilitres: null,
    ...overrides,
  };
}

function parseForm(kind: DiaryKind, overrides: Partial<DiaryForm>, date = TODAY) {
  const form = buildNewForm(kind, [buildCandidate()], date, '12:00');
  return createDiarySchema(date, getNow).safeParse({ ...form, ...overrides });
}

function parseBottle(millilitres: string) {
  const { rows } = buildNewForm('bottle', [buildCandidate()], TODAY, '12:00');
  return parseForm('bottle', { rows: rows.map((row) => ({ ...row, millilitres })) });
}

test.each([
  ['07:30', 'breakfast'],
  ['09:29', 'breakfast'],
  ['09:30', 'snack'],
  ['11:15', 'lunch'],
  ['13:59', 'lunch'],
  ['14:00', 'snack'],
  ['16:00', 'tea'],
])('guesses that a meal at %s is %s', (time, expectedMealType) => {
  expect(guessMealType(time)).toBe(expectedMealType);
});

test('creates one entry for each child who is in', () => {
  const candidates = [buildCandidate(), buildCandidate({ isIn: false }), buildCandidate()];

  const entries = createDiarySchema(TODAY, getNow).parse(buildNewForm('meal', candidates, TODAY, '12:00'));

  expect(entries.map(({ childId }) => childId)).toEqual([candidates[0]?.child.id, candidates[2]?.child.id]);
});

test('does not preselect a sleeping child', () => {
  expect(isPreselected(buildCandidate({ isAsleep: true }), 'meal', TODAY)).toBe(false);
});

test.each([
  ['meal', true],
  ['bottle', false],
  ['nap', false],
  ['nappy', false],
] as const)('for a %s, preselection of a six-year-old is %s', (kind, expectedSelection) => {
  expect(isPreselected(buildCandidate({}, { dob: '2020-11-01' }), kind, TODAY)).toBe(expectedSelection);
});

test('leaves the properties of other kinds null', () => {
  expect(parseForm('nappy', {}).data).toMatchObject([{ mealType: null, portion: null, millilitres: null }]);
});

test('reads a volume that is typed with its unit', () => {
  expect(parseBottle(' 180 ml').data).toMatchObject([{ millilitres: 180 }]);
});

test.each(['', '501', 'half'])('refuses the volume "%s"', (millilitres) => {
  expect(parseBottle(millilitres).error?.issues).toMatchObject([{ path: ['rows', 0, 'millilitres'] }]);
});

test('refuses a time more than five minutes ahead', () => {
  expect(parseForm('meal', { time: '14:06' }).error?.issues).toMatchObject([{ path: ['time'] }]);
});

test('refuses a nap that ends before it starts', () => {
  expect(parseForm('nap', { endTime: '11:59' }).error?.issues).toMatchObject([{ path: ['endTime'] }]);
});

test('requires the end of a nap on an earlier date', () => {
  expect(parseForm('nap', {}, '2027-01-11').error?.issues).toMatchObject([{ path: ['endTime'] }]);
});

test.each(['meal', 'bottle', 'nap', 'nappy'] as const)('an unchanged edit form parses to the same %s', (kind) => {
  const { id, ...fields } = buildDiaryEntry(buildChild(), kind, '12:00');

  expect(createDiarySchema(TODAY, getNow).parse(buildEditForm({ id, ...fields }))).toEqual([fields]);
});
