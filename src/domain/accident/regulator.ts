import { REGULATOR_NAMES } from '@/domain/setting/nations';
import { formatDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate, Nation } from '@/types/api';

/** Guidance as of January 2027. The app holds no confirmed time limit for the other nations. */
const NOTIFICATION_DAY_COUNTS: Partial<Record<Nation, number>> = { england: 14 };

/** Returns what to do about a serious accident on accidentDate, such as "Tell Ofsted by Tue 26 Jan". */
export function formatNotificationDuty(nation: Nation, accidentDate: LocalDate, today: LocalDate): string {
  const regulatorName = REGULATOR_NAMES[nation];
  const dayCount = NOTIFICATION_DAY_COUNTS[nation];
  if (dayCount === undefined) {
    return `Tell ${regulatorName} straight away`;
  }
  const deadline = addDays(accidentDate, dayCount);
  return today > deadline
    ? `Tell ${regulatorName} now: it was due by ${formatDate(deadline)}`
    : `Tell ${regulatorName} by ${formatDate(deadline)}`;
}
