import type { MissedDayKind } from '@/domain/schedule/scheduledDay';

export const MISSED_DAY_LABELS: Record<MissedDayKind, string> = {
  childSick: 'Off sick',
  familyHoliday: 'On holiday',
  settingClosed: 'Closed',
  bankHoliday: 'Bank holiday',
};
