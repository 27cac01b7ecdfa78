import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/overlay/toast';
import type { VisiblePhoto } from '@/database/queries/photos';
import { formatCount } from '@/domain/text/formatText';
import { useWorkspace } from '@/hooks/useWorkspace';
import { getErrorCodeMessage, getErrorMessage } from '@/services/api/errorMessages';
import { useUploadStatus } from './useUploadStatus';

/** Says why any of `photos` was refused or failed to upload, and offers a retry. Otherwise it renders nothing. */
export function PhotoUploadNotice({ photos }: { photos: VisiblePhoto[] }) {
  const { photoUploader } = useWorkspace();
  const hasFailed = useUploadStatus((uploader) => uploader.hasFailed());
  const unsentPhotos = photos.filter(
    ({ uploadState }) => uploadState === 'refused' || (uploadState === 'queued' && hasFailed),
  );
  if (unsentPhotos.length === 0) {
    return null;
  }
  const refusalCode = unsentPhotos.find((photo) => photo.refusalCode)?.refusalCode;

  function retryUpload() {
    photoUploader
      .retryPhotos(unsentPhotos.map((photo) => photo.id))
      .catch((error: unknown) => showToast({ message: getErrorMessage(error), isError: true }));
  }

  return (
    <Notice
      variant={refusalCode ? 'error' : 'warning'}
      title={`${formatCount(unsentPhotos.length, 'photo')} not sent`}
      message={refusalCode ? getErrorCodeMessage(refusalCode) : 'We’ll keep trying. Nothing has been lost.'}
      action={<IconButton icon="refresh" label="Retry photo upload" onPress={retryUpload} />}
    />
  );
}
