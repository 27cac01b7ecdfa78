import type { Id } from '@/types/api';
import type { ImageSource } from '../device/adapters';
import type { Workspace } from '../session/Workspace';

interface PickedPhotos {
  /** The ids of the staged photos. */
  photoIds: Id[];
  /** The number of chosen images beyond maxCount. Some Android pickers ignore the limit. */
  excessCount: number;
  /** The error of the last image that could not be stored, or null. */
  error: unknown;
}

/** Stages up to maxCount of uris. An image that fails does not lose the others. */
export async function importImages({ photoStore }: Workspace, uris: string[], maxCount: number): Promise<PickedPhotos> {
  const result: PickedPhotos = { photoIds: [], excessCount: Math.max(0, uris.length - maxCount), error: null };
  for (const uri of uris.slice(0, maxCount)) {
    try {
      result.photoIds.push(await photoStore.importImage(uri));
    } catch (error) {
      result.error = error;
    }
  }
  return result;
}

export async function pickPhotos(
  workspace: Workspace,
  source: ImageSource,
  maxCount: number,
): Promise<PickedPhotos | 'denied'> {
  const uris = await workspace.adapters.imagePicker.pick(source, maxCount);
  return uris === 'denied' ? uris : importImages(workspace, uris, maxCount);
}
