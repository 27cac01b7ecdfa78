import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { formatCount } from '@/domain/text/formatText';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSyncState } from '@/hooks/useSyncState';

/** Renders nothing unless this device holds records that a restored database lacks. */
export function RetainedRecordsNotice() {
  const navigation = useAppNavigation();
  const retainedCount = useSyncState((state) => state.retainedCount);
  if (retainedCount === 0) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      message={`${formatCount(retainedCount, 'record is', 'records are')} only on this device, so won’t be in your export.`}
      action={<Button label="Review" variant="surface" onPress={() => navigation.navigate('RestoredRecords')} />}
    />
  );
}
