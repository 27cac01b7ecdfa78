import { Notice } from '@/components/Notice';
import { getMinutesLate, isLatePickUp } from '@/domain/attendance/lateness';
import { formatPence } from '@/domain/money/pence';
import { formatDuration } from '@/domain/time/formatDate';
import { MINUTES_PER_HOUR } from '@/domain/time/londonTime';
import type { Attendance } from '@/types/api';

/** Renders nothing unless record is a late pick-up. */
export function LatenessNotice({ record }: { record: Attendance }) {
  if (!isLatePickUp(record)) {
    return null;
  }
  const minuteCount = getMinutesLate(record);
  const duration = minuteCount < MINUTES_PER_HOUR ? `${minuteCount} minutes` : formatDuration(minuteCount);
  const feeSentence = record.lateFeePence > 0 ? ` A ${formatPence(record.lateFeePence)} late fee applies.` : '';
  return <Notice variant="warning" icon="time" message={`${duration} late.${feeSentence}`} />;
}
