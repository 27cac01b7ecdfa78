import { requestConfirmation } from '@/components/overlay/confirmation';
import { showToast } from '@/components/overlay/toast';
import { deleteChildPhotos } from '@/database/commands/observations';
import { countChildPhotos } from '@/database/queries/observations';
import { formatCount } from '@/domain/text/formatText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { Child } from '@/types/api';

/** Returns an action that offers to delete a child's photos once consent is withdrawn. With none, it asks nothing. */
export function useDeleteChildPhotos() {
  const { database } = useWorkspace();
  return useAsyncAction(async (child: Pick<Child, 'id' | 'firstName'>) => {
    const photoCount = await database.read((reader) => countChildPhotos(reader, child.id));
    if (photoCount === 0) {
      return;
    }
    const photosText = formatCount(photoCount, 'photo');
    const isConfirmed = await requestConfirmation({
      title: `Delete ${photosText} of ${child.firstName}?`,
      message:
        'Without consent, photos in observations and messages are hidden from parents. Deleting them keeps your notes, and can’t be undone.',
      confirmLabel: 'Delete photos',
      cancelLabel: 'Keep hidden',
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.write((writer) => deleteChildPhotos(writer, child.id));
      showToast({ message: `${photosText} deleted` });
    }
  });
}
