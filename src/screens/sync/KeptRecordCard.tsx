import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Row } from '@/components/layout/Stack';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { Text } from '@/components/Text';
import { discardRetainedCopy } from '@/database/commands/restore';
import type { LostChange } from '@/database/queries/restore';
import { listRetainedRecords } from '@/database/restore/retainedRecords';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { uploadRetainedRecords } from '@/services/sync/uploadRetainedRecords';
import { colors } from '@/styles/tokens';
import type { Id } from '@/types/api';
import { getEntityPresenter } from './entityPresenters';
import { formatRecordTitle } from './formatRecordTitle';

const EXPLANATIONS = {
  create: 'The backup doesn’t have this.',
  update: 'The backup has an earlier version of this.',
  delete: 'This was removed, but the backup still has it.',
};

interface KeptRecordCardProps {
  change: LostChange;
  childNamesById: ReadonlyMap<Id, string>;
}

export function KeptRecordCard({ change, childNamesById }: KeptRecordCardProps) {
  const workspace = useWorkspace();
  const { getDetail } = getEntityPresenter(change);
  const title = formatRecordTitle(change, childNamesById);
  const discardLabel = change.operation === 'create' ? 'Remove' : 'Use the other version';

  const upload = useAsyncAction(async () => {
    await uploadRetainedRecords(workspace, [change]);
    const records = await workspace.database.read(listRetainedRecords);
    if (records.some(({ recordId, state }) => recordId === change.recordId && state !== 'uploaded')) {
      throw new UserFacingError('This one can’t be uploaded, so it stays on this device.');
    }
  });
  const discard = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `${discardLabel}?`,
      message: `${title}\n\nThis device may have the only copy of this version. This can’t be undone.`,
      confirmLabel: discardLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await workspace.database.write((writer) => discardRetainedCopy(writer, change));
    }
  });

  return (
    <Card title={title}>
      {getDetail && <Text selectable>{getDetail(change.fields)}</Text>}
      <Text variant="bodySmall" color={colors.textMuted}>
        {change.isConflicting ? 'Another device has saved a different version.' : EXPLANATIONS[change.operation]}
      </Text>
      <Row isWrapping>
        <Button
          label={change.isConflicting ? 'Use this version' : 'Try again'}
          icon="cloud-upload-outline"
          variant="soft"
          isLoading={upload.isRunning}
          onPress={upload.run}
        />
        <Button label={discardLabel} variant="muted" onPress={discard.run} />
      </Row>
    </Card>
  );
}
