import { formatCount } from '@/domain/text/formatText';
import { addYears } from '@/domain/time/localDate';
import type { AgeGroup, LocalDate, RatioCount, RatioException } from '@/types/api';

/** Without a schoolStartDate, a child is assumed to be at school by this age. */
const LATEST_SCHOOL_START_AGE = 6;

/** The dates that decide a child's age groups. */
export interface AgeProfile {
  dob: LocalDate;
  schoolStartDate?: LocalDate | null;
}

export const AGE_GROUP_LABELS: Record<AgeGroup, string> = {
  underOne: 'Under one',
  underFive: 'Under five',
  young: 'Young children',
  preSchool: 'Not yet at school',
  underEight: 'Under eight',
  underTwelve: 'Under 12',
  underSixteen: 'Under 16',
};

export const RATIO_EXCEPTION_LABELS: Record<RatioException, string> = {
  siblings: 'Siblings',
  ownChild: 'My own child',
  continuityOfCare: 'Continuity of care',
};

/** Returns the birthday on which the child turns age. For 29 February in a common year, that is 1 March. */
export function getBirthday(dob: LocalDate, age: number): LocalDate {
  const birthday = addYears(dob, age);
  return birthday.slice(5) === dob.slice(5) ? birthday : `${birthday.slice(0, 4)}-03-01`;
}

function getNextSeptemberFirst(date: LocalDate): LocalDate {
  const septemberFirst = `${date.slice(0, 4)}-09-01`;
  return date < septemberFirst ? septemberFirst : addYears(septemberFirst, 1);
}

/** Returns the first date on which the child is no longer in ageGroup. */
export function getAgeGroupExitDate({ dob, schoolStartDate }: AgeProfile, ageGroup: AgeGroup): LocalDate {
  switch (ageGroup) {
    case 'underOne':
      return getBirthday(dob, 1);
    case 'underFive':
      return getBirthday(dob, 5);
    case 'young': {
      const latestDate = getNextSeptemberFirst(getBirthday(dob, 5));
      return schoolStartDate && schoolStartDate < latestDate ? schoolStartDate : latestDate;
    }
    case 'preSchool':
      return schoolStartDate ?? getBirthday(dob, LATEST_SCHOOL_START_AGE);
    case 'underEight':
      return getBirthday(dob, 8);
    case 'underTwelve':
      return getBirthday(dob, 12);
    case 'underSixteen':
      return getBirthday(dob, 16);
  }
}

export function isInAgeGroup(child: AgeProfile, ageGroup: AgeGroup, date: LocalDate): boolean {
  return child.dob <= date && date < getAgeGroupExitDate(child, ageGroup);
}

/** Returns "4 young children" or "2 children under one". */
export function formatAgeGroupCount({ ageGroup, childCount }: Pick<RatioCount, 'ageGroup' | 'childCount'>): string {
  return ageGroup === 'young'
    ? formatCount(childCount, 'young child', 'young children')
    : `${formatCount(childCount, 'child', 'children')} ${AGE_GROUP_LABELS[ageGroup].toLowerCase()}`;
}
