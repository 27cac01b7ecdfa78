import type { IconName } from '@/components/Icon';
import type { MissedDayKind } from '@/domain/schedule/scheduledDay';
import type { Tone } from '@/styles/tokens';

export const MISSED_DAY_STYLES: Record<MissedDayKind, { icon: IconName; tone: Tone }> = {
  childSick: { icon: 'thermometer', tone: 'pink' },
  familyHoliday: { icon: 'airplane', tone: 'purple' },
  settingClosed: { icon: 'lock-closed', tone: 'grey' },
  bankHoliday: { icon: 'flag', tone: 'grey' },
};
