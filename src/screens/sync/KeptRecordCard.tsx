import { Notice } from '@/components/Notice';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { discardRetainedCopy } from '@/database/commands/restore';
import type { LostChange } from '@/database/queries/restore';
import { listRetainedRecords } from '@/database/restore/retainedRecords';
import { UserFacingError } from '@/domain/UserFacingError';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { uploadRetainedRecords } from '@/services/sync/uploadRetainedRecords';
import type { Id } from '@/types/api';
import { getEntityPresenter } from './entityPresenters';
import { formatRecordTitle } from './formatRecordTitle';
import { RecordChangeCard } from './RecordChangeCard';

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
    <RecordChangeCard
      title={title}
      detail={getDetail?.(change.fields)}
      tone="purple"
      buttons={[
        {
          label: change.isConflicting ? 'Use this version' : 'Try again',
          icon: 'cloud-upload-outline',
          isLoading: upload.isRunning,
          onPress: upload.run,
        },
        { label: discardLabel, icon: 'trash-outline', variant: 'dangerSoft', onPress: discard.run },
      ]}
    >
      <Notice
        variant="warning"
        message={
          change.isConflicting ? 'Another device has saved a different version.' : EXPLANATIONS[change.operation]
        }
      />
    </RecordChangeCard>
  );
}
