import { formatDate } from '@/domain/time/formatDate';
import { addDays } from '@/domain/time/localDate';
import type { LocalDate, Nation } from '@/types/api';

/** Guidance as of January 2027. A dayCount of null means that the app holds no confirmed time limit. */
const NOTIFICATION_RULES: Record<Nation, { regulatorName: string; dayCount: number | null }> = {
  england: { regulatorName: 'Ofsted', dayCount: 14 },
  scotland: { regulatorName: 'the Care Inspectorate', dayCount: null },
  wales: { regulatorName: 'Care Inspectorate Wales', dayCount: null },
  northernIreland: { regulatorName: 'your Trust', dayCount: null },
};

export function getRegulatorName(nation: Nation): string {
  return NOTIFICATION_RULES[nation].regulatorName;
}

/** Returns what to do about a serious accident on accidentDate, such as "Tell Ofsted by Tue 26 Jan". */
export function formatNotificationDuty(nation: Nation, accidentDate: LocalDate, today: LocalDate): string {
  const { regulatorName, dayCount } = NOTIFICATION_RULES[nation];
  if (dayCount === null) {
    return `Tell ${regulatorName} straight away`;
  }
  const deadline = addDays(accidentDate, dayCount);
  return today > deadline
    ? `Tell ${regulatorName} now: it was due by ${formatDate(deadline)}`
    : `Tell ${regulatorName} by ${formatDate(deadline)}`;
}
