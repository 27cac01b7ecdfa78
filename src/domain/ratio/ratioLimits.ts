import type { AgeGroup, LocalDate, Nation, RatioLimit, Setting } from '@/types/api';

export interface AgeLimit {
  ageGroup: AgeGroup;
  maximum: number;
  /** True if the regulator lets a childminder exceed maximum for a recorded reason. */
  allowsException?: boolean;
}

/** The month in which RATIO_GUIDANCE was last compared with its sources. */
export const RATIO_GUIDANCE_DATE: LocalDate = '2027-01-01';

/** The limits for one adult, widest age group first. */
export const RATIO_GUIDANCE: Record<Nation, readonly AgeLimit[]> = {
  england: [
    { ageGroup: 'underEight', maximum: 6 },
    { ageGroup: 'young', maximum: 3, allowsException: true },
    { ageGroup: 'underOne', maximum: 1, allowsException: true },
  ],
  scotland: [
    { ageGroup: 'underSixteen', maximum: 8 },
    { ageGroup: 'underTwelve', maximum: 6 },
    { ageGroup: 'preSchool', maximum: 3 },
    { ageGroup: 'underOne', maximum: 1 },
  ],
  wales: [
    { ageGroup: 'underTwelve', maximum: 10 },
    { ageGroup: 'underEight', maximum: 6 },
    { ageGroup: 'underFive', maximum: 3 },
  ],
  northernIreland: [
    { ageGroup: 'underTwelve', maximum: 6 },
    { ageGroup: 'underFive', maximum: 3 },
    { ageGroup: 'underOne', maximum: 1 },
  ],
};

export type RatioSetting = Pick<Setting, 'nation' | 'ratioLimits'>;

/** Returns the guidance of the setting's nation, with the maximums that the childminder changed. */
export function listAgeLimits({ nation, ratioLimits = [] }: RatioSetting): AgeLimit[] {
  return RATIO_GUIDANCE[nation].map((limit) => {
    const override = ratioLimits.find((other) => other.nation === nation && other.ageGroup === limit.ageGroup);
    return { ...limit, maximum: override?.maximum ?? limit.maximum };
  });
}

/** Returns the value of Setting.ratioLimits: only maximums that differ, so that the rest follow later guidance. */
export function buildRatioOverrides(nation: Nation, maximums: Partial<Record<AgeGroup, number>>): RatioLimit[] {
  return RATIO_GUIDANCE[nation].flatMap(({ ageGroup, maximum: defaultMaximum }) => {
    const maximum = maximums[ageGroup] ?? defaultMaximum;
    return maximum === defaultMaximum ? [] : [{ nation, ageGroup, maximum }];
  });
}
