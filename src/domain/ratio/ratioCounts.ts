import type { LocalDate, RatioCount } from '@/types/api';
import { isInAgeGroup, type AgeProfile } from './ageGroups';
import type { AgeLimit } from './ratioLimits';

/** Counts children, who are all present at once on date, against each of limits. */
function countRatios(children: readonly AgeProfile[], limits: readonly AgeLimit[], date: LocalDate): RatioCount[] {
  return limits.map(({ ageGroup, maximum }) => ({
    ageGroup,
    maximum,
    childCount: children.filter((child) => isInAgeGroup(child, ageGroup, date)).length,
  }));
}

export function listRatioBreaches(
  children: readonly AgeProfile[],
  limits: readonly AgeLimit[],
  date: LocalDate,
): RatioCount[] {
  return countRatios(children, limits, date).filter(({ childCount, maximum }) => childCount > maximum);
}

/** Returns the breaches that arrivingChild adds to. A breach in an age group that excludes them is left out. */
export function listArrivalBreaches(
  arrivingChild: AgeProfile,
  presentChildren: readonly AgeProfile[],
  limits: readonly AgeLimit[],
  date: LocalDate,
): RatioCount[] {
  const relevantLimits = limits.filter(({ ageGroup }) => isInAgeGroup(arrivingChild, ageGroup, date));
  return listRatioBreaches([...presentChildren, arrivingChild], relevantLimits, date);
}

/** Returns true if there is a breach and an exception may cover every one. */
export function isExceptionAllowed(breaches: readonly RatioCount[], limits: readonly AgeLimit[]): boolean {
  return (
    breaches.length > 0 &&
    breaches.every(({ ageGroup }) => limits.some((limit) => limit.ageGroup === ageGroup && limit.allowsException))
  );
}

/** Returns true if each of breaches is no larger than one that was recorded with an exception. */
export function areBreachesExcepted(breaches: readonly RatioCount[], exceptedBreaches: readonly RatioCount[]): boolean {
  return breaches.every(({ ageGroup, childCount }) =>
    exceptedBreaches.some((excepted) => excepted.ageGroup === ageGroup && excepted.childCount >= childCount),
  );
}
