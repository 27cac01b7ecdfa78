import { divideRounded } from '@/domain/money/pence';
import { TAX_RULES } from './taxRules';

/** The percentages of household bills that the childminder agreement allows. */
export interface HouseholdShares {
  heatingPercent: number;
  /** Applies to water, council tax and rent. */
  housingPercent: number;
}

/** Returns the table's row for weeklyHours or, without one, the full-time shares scaled to the nearest 1%. */
export function getHouseholdShares(weeklyHours: number): HouseholdShares {
  const { fullTimeShares, partTimeShares } = TAX_RULES;
  const row = partTimeShares.find((shares) => shares.weeklyHours === weeklyHours);
  const scalePercent = (percent: number) =>
    divideRounded(percent * Math.min(weeklyHours, fullTimeShares.weeklyHours), fullTimeShares.weeklyHours);
  return {
    heatingPercent: row?.heatingPercent ?? scalePercent(fullTimeShares.heatingPercent),
    housingPercent: row?.housingPercent ?? scalePercent(fullTimeShares.housingPercent),
  };
}
