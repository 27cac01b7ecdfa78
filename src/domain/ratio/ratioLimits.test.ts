import type { AgeGroup, LocalDate, Nation } from '@/types/api';
import { addDays } from '../time/localDate';
import type { AgeProfile } from './ageGroups';
import { areBreachesExcepted, isExceptionAllowed, listArrivalBreaches, listRatioBreaches } from './ratioCounts';
import { buildRatioOverrides, listAgeLimits } from './ratioLimits';

const TODAY = '2027-01-12';
const BABY = { dob: '2026-06-01' };
const TODDLER = { dob: '2024-06-01' };
const ENGLAND_LIMITS = listAgeLimits({ nation: 'england' });

function listBreachedGroups(nation: Nation, child: AgeProfile, childCount: number, date: LocalDate): AgeGroup[] {
  const children = Array<AgeProfile>(childCount).fill(child);
  return listRatioBreaches(children, listAgeLimits({ nation }), date).map(({ ageGroup }) => ageGroup);
}

type Boundary = [Nation, AgeGroup, maximum: number, AgeProfile, exitDate: LocalDate];

const MARCH_CHILD = { dob: '2022-03-10' };

describe.each<Boundary>([
  ['england', 'underOne', 1, MARCH_CHILD, '2023-03-10'],
  ['england', 'underOne', 1, { dob: '2024-02-29' }, '2025-03-01'],
  ['england', 'young', 3, MARCH_CHILD, '2027-09-01'],
  ['england', 'young', 3, { dob: '2022-08-31' }, '2027-09-01'],
  ['england', 'young', 3, { dob: '2022-09-01' }, '2028-09-01'],
  ['england', 'young', 3, { ...MARCH_CHILD, schoolStartDate: '2026-09-07' }, '2026-09-07'],
  ['england', 'young', 3, { ...MARCH_CHILD, schoolStartDate: '2027-09-06' }, '2027-09-01'],
  ['england', 'underEight', 6, MARCH_CHILD, '2030-03-10'],
  ['scotland', 'underOne', 1, MARCH_CHILD, '2023-03-10'],
  ['scotland', 'preSchool', 3, { ...MARCH_CHILD, schoolStartDate: '2027-08-18' }, '2027-08-18'],
  ['scotland', 'preSchool', 3, MARCH_CHILD, '2028-03-10'],
  ['scotland', 'underTwelve', 6, MARCH_CHILD, '2034-03-10'],
  ['scotland', 'underSixteen', 8, MARCH_CHILD, '2038-03-10'],
  ['wales', 'underFive', 3, MARCH_CHILD, '2027-03-10'],
  ['wales', 'underEight', 6, MARCH_CHILD, '2030-03-10'],
  ['wales', 'underTwelve', 10, MARCH_CHILD, '2034-03-10'],
  ['northernIreland', 'underOne', 1, MARCH_CHILD, '2023-03-10'],
  ['northernIreland', 'underFive', 3, MARCH_CHILD, '2027-03-10'],
  ['northernIreland', 'underTwelve', 6, MARCH_CHILD, '2034-03-10'],
])('%s %s, maximum %i, for %j until %s', (nation, ageGroup, maximum, child, exitDate) => {
  const previousDate = addDays(exitDate, -1);

  test('allows the maximum on the day before', () => {
    expect(listBreachedGroups(nation, child, maximum, previousDate)).not.toContain(ageGroup);
  });

  test('reports one more on the day before', () => {
    expect(listBreachedGroups(nation, child, maximum + 1, previousDate)).toContain(ageGroup);
  });

  test('allows one more on the day', () => {
    expect(listBreachedGroups(nation, child, maximum + 1, exitDate)).not.toContain(ageGroup);
  });
});

test.each<[Nation, LocalDate, AgeGroup[]]>([
  ['england', '2027-03-09', ['young']],
  ['england', '2027-03-10', ['young']],
  ['scotland', '2027-08-31', ['preSchool']],
  ['scotland', '2027-09-01', ['preSchool']],
  ['wales', '2026-08-31', ['underFive']],
  ['wales', '2026-09-01', ['underFive']],
  ['northernIreland', '2026-08-31', ['underFive']],
  ['northernIreland', '2026-09-01', ['underFive']],
])('%s on %s is unaffected by another nation’s boundary', (nation, date, expectedGroups) => {
  expect(listBreachedGroups(nation, MARCH_CHILD, 4, date)).toEqual(expectedGroups);
});

test('an override replaces the maximum of its age group', () => {
  const ratioLimits = buildRatioOverrides('england', { underEight: 6, young: 5 });

  expect(listAgeLimits({ nation: 'england', ratioLimits }).map(({ maximum }) => maximum)).toEqual([6, 5, 1]);
});

test('an override for another nation is ignored', () => {
  const ratioLimits = buildRatioOverrides('wales', { underEight: 9 });

  expect(listAgeLimits({ nation: 'england', ratioLimits })).toEqual(ENGLAND_LIMITS);
});

test('a maximum equal to the guidance is not stored', () => {
  expect(buildRatioOverrides('england', { young: 3 })).toEqual([]);
});

test('an arrival is not blamed for a breach in another age group', () => {
  expect(listArrivalBreaches(TODDLER, [BABY, BABY], ENGLAND_LIMITS, TODAY)).toEqual([]);
});

test('England allows an exception for a fourth young child', () => {
  const breaches = listArrivalBreaches(TODDLER, [TODDLER, TODDLER, BABY], ENGLAND_LIMITS, TODAY);

  expect(isExceptionAllowed(breaches, ENGLAND_LIMITS)).toBe(true);
});

test('England allows no exception for a seventh child under eight', () => {
  const breaches = listArrivalBreaches(TODDLER, Array(6).fill(TODDLER), ENGLAND_LIMITS, TODAY);

  expect(isExceptionAllowed(breaches, ENGLAND_LIMITS)).toBe(false);
});

test('an exception for four young children does not cover five', () => {
  const exceptedBreach = { ageGroup: 'young', childCount: 4, maximum: 3 } as const;

  expect(areBreachesExcepted([{ ...exceptedBreach, childCount: 5 }], [exceptedBreach])).toBe(false);
});
