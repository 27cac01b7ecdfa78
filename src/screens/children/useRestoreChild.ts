import { showToast } from '@/components/overlay/toast';
import { restoreChild } from '@/database/commands/children';
import type { RecordWriter } from '@/database/RecordWriter';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child } from '@/types/api';

export function useRestoreChild(): (child: Child) => Promise<void> {
  const { database } = useWorkspace();
  return useAsyncAction(async (child: Child) => {
    await database.write((writer: RecordWriter) => restoreChild(writer, child.id));
    showToast({ message: `${child.firstName} is back on your register` });
  }).run;
}
