import { Button } from '@/components/Button';
import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import type { EntityName } from '@/database/RecordReader';
import type { RecordWriter } from '@/database/RecordWriter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Id } from '@/types/api';

interface RemoveRecordButtonProps {
  entity: EntityName;
  recordId: Id;
  /** Completes "Remove …?". */
  name: string;
  consequence: string;
  onRemoved: () => void;
}

/** Deletes a record after a confirmation. */
export function RemoveRecordButton({ entity, recordId, name, consequence, onRemoved }: RemoveRecordButtonProps) {
  const { database } = useWorkspace();
  const removal = useAsyncAction(async () => {
    const title = `Remove ${name}?`;
    if (await requestConfirmation({ title, message: consequence, confirmLabel: 'Remove', isDestructive: true })) {
      await database.write((writer: RecordWriter) => writer.delete(entity, recordId));
      onRemoved();
      showToast({ message: `Removed ${name}` });
    }
  });
  return (
    <Button
      label="Remove"
      aria-label={`Remove ${name}`}
      icon="trash-outline"
      variant="dangerSoft"
      onPress={removal.run}
    />
  );
}
