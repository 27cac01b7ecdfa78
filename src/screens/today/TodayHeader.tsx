import { memo } from 'react';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { getFirstName } from '@/domain/text/formatText';
import { formatDate } from '@/domain/time/formatDate';
import { toLocalDate, toLocalTime } from '@/domain/time/londonTime';
import { useNow } from '@/hooks/useNow';
import { EmergencyButton } from '@/screens/emergency/EmergencyButton';
import type { LocalTime } from '@/types/api';

function getGreeting(time: LocalTime): string {
  if (time < '12:00') {
    return 'Good morning';
  }
  return time < '18:00' ? 'Good afternoon' : 'Good evening';
}

export const TodayHeader = memo(function TodayHeader({
  ownerName,
  isFirstUse,
}: {
  ownerName: string;
  isFirstUse: boolean;
}) {
  const now = useNow();
  const greeting = isFirstUse ? 'Welcome' : getGreeting(toLocalTime(now));
  return (
    <ScreenHeader
      eyebrow={formatDate(toLocalDate(now), 'longWeekday')}
      title={`${greeting}, ${getFirstName(ownerName)}`}
      actions={!isFirstUse && <EmergencyButton />}
    />
  );
});
