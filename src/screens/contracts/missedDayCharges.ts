import type { MissedDayKind } from '@/types/api';

export const MISSED_DAY_CHARGES: { kind: MissedDayKind; label: string }[] = [
  { kind: 'childSick', label: 'Off sick' },
  { kind: 'familyHoliday', label: 'Their holiday' },
  { kind: 'settingClosed', label: 'You’re closed' },
  { kind: 'bankHoliday', label: 'Bank holiday' },
];
