import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { findVisiblePhoto } from '@/database/queries/photos';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { Photo } from '@/screens/photos/Photo';
import { PhotoButton } from '@/screens/photos/PhotoButton';
import { PhotoUploadNotice } from '@/screens/photos/PhotoUploadNotice';
import { radii, spacing, type Color } from '@/styles/tokens';
import type { Id } from '@/types/api';

const SENT_PHOTO_HEIGHT = 190;
const DRAFT_PHOTO_SIZE = 72;

/** The photo in a bubble. It is not visible while another device uploads it, or after consent is withdrawn. */
export function SentPhoto({ photoId, placeholderColor }: { photoId: Id; placeholderColor: Color }) {
  const photo = useLiveQuery(findVisiblePhoto, photoId).data;
  if (photo === undefined) {
    return <Skeleton height={SENT_PHOTO_HEIGHT} radius={radii.button} />;
  }
  if (photo === null) {
    return (
      <Row isWrapping style={styles.placeholder}>
        <Icon name="image-outline" color={placeholderColor} />
        <Text variant="bodySmall" color={placeholderColor}>
          Photo not available
        </Text>
      </Row>
    );
  }
  return (
    <Column gap="xs">
      <PhotoButton photo={photo} style={styles.sentPhoto} />
      <PhotoUploadNotice photos={[photo]} />
    </Column>
  );
}

/** The photo that the composer will send. */
export function DraftPhoto({ photoId, onRemove }: { photoId: Id; onRemove: () => void }) {
  const photo = useLiveQuery(findVisiblePhoto, photoId).data;
  return (
    <Row isWrapping>
      {photo && <Photo photo={photo} label="Photo to send" style={styles.draftPhoto} />}
      <Button label="Remove photo" icon="close" variant="muted" onPress={onRemove} />
    </Row>
  );
}

const styles = StyleSheet.create({
  placeholder: { padding: spacing.sm + 2 },
  sentPhoto: { height: SENT_PHOTO_HEIGHT },
  draftPhoto: { height: DRAFT_PHOTO_SIZE, width: DRAFT_PHOTO_SIZE },
});
