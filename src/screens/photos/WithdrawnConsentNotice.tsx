import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { countChildPhotos } from '@/database/queries/observations';
import { formatCount } from '@/domain/text/formatText';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import type { Child } from '@/types/api';
import { useDeleteChildPhotos } from './useDeleteChildPhotos';

/** Renders nothing unless the child has photos and no consent. */
export function WithdrawnConsentNotice({ child }: { child: Child }) {
  const { data: photoCount } = useLiveQuery(countChildPhotos, child.id);
  const deletion = useDeleteChildPhotos();
  if (child.photoConsent || !photoCount) {
    return null;
  }
  return (
    <Notice
      variant="warning"
      icon="eye-off"
      title={`${formatCount(photoCount, 'photo')} hidden from parents`}
      message={`Photo consent for ${child.firstName} has been withdrawn.`}
      action={<Button label="Delete photos" variant="surface" onPress={() => deletion.run(child)} />}
    />
  );
}
