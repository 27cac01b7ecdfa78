import { useEffect, useState } from 'react';
import { useIsOnline } from '@/hooks/useSyncState';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getBackoffMilliseconds } from '@/services/sync/backoff';
import type { Id, PhotoSize } from '@/types/api';

interface LoadOutcome {
  photoId: Id;
  uri: string | null;
}

/** Loads a photo from the cache or the server. A failure is repeated with backoff while online, and on reconnecting. */
export function usePhotoUri(photoId: Id, size: PhotoSize): { uri: string | null; hasFailed: boolean } {
  const { photoStore } = useWorkspace();
  const isOnline = useIsOnline();
  const [outcome, setOutcome] = useState<LoadOutcome>();
  // The caller can pass another photoId, as when a cover photo is removed.
  const currentOutcome = outcome?.photoId === photoId ? outcome : undefined;
  const uri = currentOutcome?.uri ?? null;

  useEffect(() => {
    if (uri) {
      return;
    }
    let isActive = true;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    async function loadUri(failureCount: number) {
      const loadedUri = await photoStore.loadUri(photoId, size).catch(() => null);
      if (isActive) {
        setOutcome({ photoId, uri: loadedUri });
        if (!loadedUri && isOnline) {
          retryTimer = setTimeout(() => loadUri(failureCount + 1), getBackoffMilliseconds(failureCount + 1));
        }
      }
    }

    void loadUri(0);
    return () => {
      isActive = false;
      clearTimeout(retryTimer);
    };
  }, [photoStore, photoId, size, isOnline, uri]);

  return { uri, hasFailed: currentOutcome?.uri === null };
}
