import { useCallback, useSyncExternalStore } from 'react';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PhotoUploader } from '@/services/photos/PhotoUploader';

export function useUploadStatus<Selection>(selector: (uploader: PhotoUploader) => Selection): Selection {
  const { photoUploader } = useWorkspace();
  const subscribe = useCallback((onChange: () => void) => photoUploader.changes.subscribe(onChange), [photoUploader]);
  return useSyncExternalStore(subscribe, () => selector(photoUploader));
}
