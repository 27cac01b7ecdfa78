import { Notice } from '@/components/Notice';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { discardChange, retryChange, type RefusedChange } from '@/database/outbox/refusedChanges';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorCodeMessage } from '@/services/api/errorMessages';
import type { Id } from '@/types/api';
import { getEntityPresenter } from './entityPresenters';
import { formatRecordTitle } from './formatRecordTitle';
import { RecordChangeCard } from './RecordChangeCard';

const OPERATION_LABELS = { create: 'Not added', update: 'Not changed', delete: 'Not removed' };

interface RefusedChangeCardProps {
  change: RefusedChange;
  childNamesById: ReadonlyMap<Id, string>;
}

export function RefusedChangeCard({ change, childNamesById }: RefusedChangeCardProps) {
  const navigation = useAppNavigation();
  const { database } = useWorkspace();
  const { getDetail, openEditor, Resolution } = getEntityPresenter(change);
  const title = formatRecordTitle(change, childNamesById);
  const isDeletion = change.operation === 'delete';

  const retry = useAsyncAction(() => database.write((writer) => retryChange(writer, change)));
  const discard = useAsyncAction(async () => {
    const titles = [change, ...change.dependants].map((item) => formatRecordTitle(item, childNamesById));
    const isConfirmed = await requestConfirmation({
      title: change.dependants.length > 0 ? 'Discard these changes?' : 'Discard this change?',
      message: `${titles.join('\n')}\n\nThis can’t be undone.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => discardChange(writer, change));
    }
  });

  return (
    <RecordChangeCard
      title={title}
      detail={getDetail?.(change.fields)}
      tone="red"
      buttons={[
        openEditor !== undefined &&
          !isDeletion && {
            label: 'Correct',
            icon: 'create-outline',
            onPress: () => openEditor(navigation, change.fields),
          },
        { label: 'Try again', icon: 'refresh', onPress: retry.run },
        { label: 'Discard', icon: 'trash-outline', variant: 'dangerSoft', onPress: discard.run },
      ]}
    >
      <Notice
        variant="error"
        title={OPERATION_LABELS[change.operation]}
        message={getErrorCodeMessage(change.error?.code ?? 'missing_reference')}
      />
      {Resolution && !isDeletion && <Resolution record={change.fields} error={change.error} />}
    </RecordChangeCard>
  );
}
