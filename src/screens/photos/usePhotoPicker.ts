import { useState } from 'react';
import { showToast } from '@/components/overlay/toast';
import { formatCount } from '@/domain/text/formatText';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorMessage } from '@/services/api/errorMessages';
import type { ImageSource } from '@/services/device/adapters';
import { pickPhotos } from '@/services/photos/pickPhotos';
import type { Id } from '@/types/api';

export function usePhotoPicker() {
  const workspace = useWorkspace();
  const [isPicking, setIsPicking] = useState(false);
  const [deniedSource, setDeniedSource] = useState<ImageSource | null>(null);

  /** Resolves to the ids of the staged photos, for attachPhotos. It reports failures to the user and never rejects. */
  async function pick(source: ImageSource, maxCount: number): Promise<Id[]> {
    setIsPicking(true);
    try {
      const result = await pickPhotos(workspace, source, maxCount);
      setDeniedSource(result === 'denied' ? source : null);
      if (result === 'denied') {
        return [];
      }
      if (result.error) {
        showToast({ message: getErrorMessage(result.error), isError: true });
      } else if (result.excessCount > 0) {
        const message = `There was only room for ${formatCount(maxCount, 'photo')}, so we left out ${result.excessCount}.`;
        showToast({ message, isError: true });
      }
      return result.photoIds;
    } catch (error) {
      showToast({ message: getErrorMessage(error), isError: true });
      return [];
    } finally {
      setIsPicking(false);
    }
  }

  return { pick, isPicking, deniedSource };
}
