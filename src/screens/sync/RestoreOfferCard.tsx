import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { LostChange } from '@/database/queries/restore';
import { formatCount } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { uploadOfferedRecords } from '@/services/sync/uploadRetainedRecords';
import { colors } from '@/styles/tokens';
import { getEntityPresenter } from './entityPresenters';

function countByLabel(changes: LostChange[]): [string, number][] {
  const countsByLabel = new Map<string, number>();
  for (const change of changes) {
    const { label } = getEntityPresenter(change);
    countsByLabel.set(label, (countsByLabel.get(label) ?? 0) + 1);
  }
  return Array.from(countsByLabel).sort(([, firstCount], [, secondCount]) => secondCount - firstCount);
}

export function RestoreOfferCard({ changes }: { changes: LostChange[] }) {
  const workspace = useWorkspace();
  const isOnline = useIsOnline();
  const upload = useAsyncAction(() => uploadOfferedRecords(workspace), { errorDisplay: 'inline' });

  return (
    <Card variant="lead" eyebrow="Safe on this device">
      <Text variant="heading" role="heading">
        {formatCount(changes.length, 'record')} to put back
      </Text>
      <Text color={colors.textMuted}>
        Wellies had to go back to an earlier backup, which is missing your latest work. Upload it so that parents and
        your other devices have it again.
      </Text>
      <DividedList>
        {countByLabel(changes).map(([label, count]) => (
          <ListRow key={label} title={label} trailing={<Text variant="label">{count}</Text>} />
        ))}
      </DividedList>
      <ErrorNotice message={upload.errorMessage} />
      <Button
        label={isOnline ? 'Upload records' : 'Connect to upload'}
        icon="cloud-upload-outline"
        size="large"
        isDisabled={!isOnline}
        isLoading={upload.isRunning}
        onPress={upload.run}
      />
    </Card>
  );
}
