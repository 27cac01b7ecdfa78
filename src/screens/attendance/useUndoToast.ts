import { showToast } from '@/components/overlay/toast';
import type { RecordWriter } from '@/database/RecordWriter';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';

/** Returns a function that confirms a change with a toast whose "Undo" runs undoCommand. */
export function useUndoToast() {
  const { database } = useWorkspace();

  return (message: string, undoneMessage: string, undoCommand: (writer: RecordWriter) => Promise<unknown>) => {
    const undo = () =>
      database.write(undoCommand).then(
        () => showToast({ message: undoneMessage }),
        (error) => showToast({ message: getErrorMessage(error), isError: true }),
      );
    showToast({ message, action: { label: 'Undo', onPress: undo } });
  };
}
