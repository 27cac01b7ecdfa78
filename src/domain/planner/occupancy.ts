import { formatAgeGroupCount, isInAgeGroup, type AgeProfile } from '@/domain/ratio/ageGroups';
import { listOwnChildTimes } from '@/domain/ratio/ownChildren';
import { listAgeLimits, type RatioSetting } from '@/domain/ratio/ratioLimits';
import { formatCount } from '@/domain/text/formatText';
import type { AgeGroup, Id, LocalDate, OwnChild, Setting, TimeRange } from '@/types/api';

export type LimitSetting = RatioSetting & Pick<Setting, 'capacity'>;

/** A child who is in the childminder's care at times on one date. */
export interface Occupant extends AgeProfile {
  id: Id;
  firstName: string;
  times: TimeRange[];
  isOwnChild?: boolean;
}

/** The occupants who count towards one limit throughout time. */
export interface LimitUsage {
  limitKind: 'capacity' | AgeGroup;
  maximum: number;
  time: TimeRange;
  occupants: Occupant[];
}

export function listOwnOccupants(ownChildren: readonly OwnChild[], date: LocalDate, isTermTime: boolean): Occupant[] {
  return ownChildren
    .map((ownChild) => ({ ...ownChild, isOwnChild: true, times: listOwnChildTimes(ownChild, date, isTermTime) }))
    .filter(({ times }) => times.length > 0);
}

/** Splits the day at every arrival and departure. A child who leaves at 13:00 never meets one who arrives then. */
function listIntervals(occupants: readonly Occupant[]): TimeRange[] {
  const times = [...new Set(occupants.flatMap(({ times }) => times.flatMap(({ start, end }) => [start, end])))].sort();
  return times.slice(1).map((end, index) => ({ start: times[index] ?? end, end }));
}

/**
 * Returns the usage of each limit in each interval that has a minded child, earliest first. Own children count
 * towards ratios but not towards capacity.
 */
export function listLimitUsages(occupants: readonly Occupant[], setting: LimitSetting, date: LocalDate): LimitUsage[] {
  const limits = [
    {
      limitKind: 'capacity' as const,
      maximum: setting.capacity,
      members: occupants.filter(({ isOwnChild }) => !isOwnChild),
    },
    ...listAgeLimits(setting).map(({ ageGroup, maximum }) => ({
      limitKind: ageGroup,
      maximum,
      members: occupants.filter((occupant) => isInAgeGroup(occupant, ageGroup, date)),
    })),
  ];
  return listIntervals(occupants).flatMap((time) => {
    const isPresent = ({ times }: Occupant) => times.some(({ start, end }) => start <= time.start && time.end <= end);
    return occupants.some((occupant) => !occupant.isOwnChild && isPresent(occupant))
      ? limits.map(({ members, ...limit }) => ({ ...limit, time, occupants: members.filter(isPresent) }))
      : [];
  });
}

export function isExceeded({ occupants, maximum }: LimitUsage): boolean {
  return occupants.length > maximum;
}

/** Returns the earliest of the highest usages of each limit. */
export function listPeakUsages(usages: readonly LimitUsage[]): LimitUsage[] {
  const peaks = new Map<LimitUsage['limitKind'], LimitUsage>();
  for (const usage of usages) {
    const peak = peaks.get(usage.limitKind);
    if (!peak || usage.occupants.length > peak.occupants.length) {
      peaks.set(usage.limitKind, usage);
    }
  }
  return [...peaks.values()];
}

/** Returns the exceeded usages. Consecutive ones of a limit become one, which has the occupants of the highest. */
export function listClashes(usages: readonly LimitUsage[]): LimitUsage[] {
  const clashes: LimitUsage[] = [];
  for (const usage of usages.filter(isExceeded)) {
    const previous = clashes.find(
      ({ limitKind, time }) => limitKind === usage.limitKind && time.end === usage.time.start,
    );
    if (previous) {
      previous.time = { start: previous.time.start, end: usage.time.end };
      previous.occupants = usage.occupants.length > previous.occupants.length ? usage.occupants : previous.occupants;
    } else {
      clashes.push({ ...usage });
    }
  }
  return clashes;
}

/** Returns "4 young children, and your limit is 3" or "7 children, and your capacity is 6". */
export function formatClash({ limitKind, maximum, occupants }: Omit<LimitUsage, 'time'>): string {
  const childCount = occupants.length;
  return limitKind === 'capacity'
    ? `${formatCount(childCount, 'child', 'children')}, and your capacity is ${maximum}`
    : `${formatAgeGroupCount({ ageGroup: limitKind, childCount })}, and your limit is ${maximum}`;
}
