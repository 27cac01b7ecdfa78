import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import type { BookkeepingEntity } from '@/database/commands/bookkeeping';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

const CONSEQUENCES: Record<BookkeepingEntity, string> = {
  expense: 'It comes out of your accounts, along with any receipt photo.',
  otherIncome: 'It comes out of your accounts.',
  journey: 'Its miles come out of your accounts.',
  regularJourney: 'The miles you’ve already logged stay in your accounts.',
};

/** Returns an action that asks for confirmation, naming the record, and then deletes it. */
export function useRecordDeletion(entity: BookkeepingEntity, onDeleted: () => void) {
  const { database } = useWorkspace();
  return useAsyncAction(async (recordId: Id, name: string) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete “${name}”?`,
      message: CONSEQUENCES[entity],
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => writer.delete(entity, recordId));
      onDeleted();
      showToast({ message: 'Deleted' });
    }
  });
}
