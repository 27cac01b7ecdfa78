import { Chip } from '@/components/Chip';
import { getRatioStatus } from '@/database/queries/ratios';
import { formatAgeGroupCount } from '@/domain/ratio/ageGroups';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useNow } from '@/hooks/useNow';

export function RatioChip() {
  const status = useLiveQuery(getRatioStatus, useNow()).latestData;
  if (!status) {
    return null;
  }
  if (status.breaches.length === 0) {
    return <Chip label="Within your ratios" tone="lime" icon="shield-checkmark" />;
  }
  return (
    <>
      {status.isExcepted ? (
        <Chip label="Ratio exception" tone="yellow" icon="shield-half" />
      ) : (
        <Chip label="Over your ratios" tone="red" icon="warning" />
      )}
      {status.breaches.map((breach) => (
        <Chip key={breach.ageGroup} label={formatAgeGroupCount(breach)} tone={status.isExcepted ? 'yellow' : 'red'} />
      ))}
    </>
  );
}
