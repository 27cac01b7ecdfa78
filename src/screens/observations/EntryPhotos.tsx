import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Grid } from '@/components/layout/Grid';
import { Row } from '@/components/layout/Stack';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { listVisiblePhotos } from '@/database/queries/photos';
import { MAX_PHOTO_COUNT } from '@/domain/observation/observationForm';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { ChildAvatar } from '@/screens/children/ChildAvatar';
import { PhotoAccessNotice } from '@/screens/photos/PhotoAccessNotice';
import { PhotoButton } from '@/screens/photos/PhotoButton';
import { PhotoUploadNotice } from '@/screens/photos/PhotoUploadNotice';
import type { ImageSource } from '@/services/device/adapters';
import { colors, radii, shadows, sizes, spacing, tones } from '@/styles/tokens';
import type { Child, Id } from '@/types/api';

interface EntryPhotosProps {
  child: Child;
  photoIds: Id[];
  isPicking: boolean;
  deniedSource: ImageSource | null;
  onAdd: (source: ImageSource) => void;
  onRemove: (photoId: Id) => void;
}

/** One child's photos in the editor. */
export function EntryPhotos({ child, photoIds, isPicking, deniedSource, onAdd, onRemove }: EntryPhotosProps) {
  const { latestData: photos = [] } = useLiveQuery(listVisiblePhotos, photoIds);
  const isFull = photoIds.length >= MAX_PHOTO_COUNT;
  const isDisabled = !child.photoConsent || isFull || isPicking;

  function renderTile(photoId: Id, index: number) {
    const photo = photos.find(({ id }) => id === photoId);
    return (
      <View key={photoId}>
        {photo ? (
          <PhotoButton photo={photo} gallery={photos} style={styles.tile} />
        ) : (
          <View
            accessible
            role="img"
            aria-label="Photo not on this device yet"
            style={[styles.tile, styles.absentTile]}
          >
            <Icon name="image-outline" size={24} color={colors.inputBorder} />
          </View>
        )}
        <Touchable
          aria-label={`Remove photo ${index + 1} of ${child.firstName}`}
          onPress={() => onRemove(photoId)}
          style={styles.removeTarget}
        >
          <View style={styles.removeMark}>
            <Icon name="close" size={16} />
          </View>
        </Touchable>
      </View>
    );
  }

  return (
    <Card>
      <Row gap="md">
        <ChildAvatar child={child} size={36} />
        <Text variant="bodyStrong" role="heading" numberOfLines={2} style={styles.fill}>
          {`Photos of ${child.firstName}`}
        </Text>
        {child.photoConsent && (
          <Text variant="caption" color={colors.textMuted}>{`${photoIds.length} of ${MAX_PHOTO_COUNT}`}</Text>
        )}
      </Row>
      {photoIds.length > 0 && (
        <Grid gap="sm" minColumnWidth={84} maxColumnCount={MAX_PHOTO_COUNT}>
          {photoIds.map(renderTile)}
        </Grid>
      )}
      {isPicking && <ProgressBar label="Adding photos" />}
      <Row isWrapping>
        <Button
          label="Camera"
          aria-label={`Camera: take a photo of ${child.firstName}`}
          icon="camera-outline"
          variant="soft"
          isDisabled={isDisabled}
          onPress={() => onAdd('camera')}
          style={styles.button}
        />
        <Button
          label="Library"
          aria-label={`Library: choose photos of ${child.firstName}`}
          icon="images-outline"
          variant="soft"
          isDisabled={isDisabled}
          onPress={() => onAdd('library')}
          style={styles.button}
        />
      </Row>
      {!child.photoConsent && (
        <Notice
          variant="warning"
          icon="eye-off"
          title="No photo consent"
          message={`Photos are off for ${child.firstName}. If a parent agrees, turn on photo consent in ${child.firstName}’s details.`}
        />
      )}
      {child.photoConsent && isFull && (
        <Text variant="caption" color={colors.textMuted}>
          {`An observation can have up to ${MAX_PHOTO_COUNT} photos. Remove one to add another.`}
        </Text>
      )}
      <PhotoAccessNotice deniedSource={deniedSource} />
      <PhotoUploadNotice photos={photos} />
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
  tile: { aspectRatio: 1 },
  absentTile: {
    alignItems: 'center',
    backgroundColor: tones.grey.fill,
    borderRadius: radii.button,
    justifyContent: 'center',
  },
  removeTarget: {
    alignItems: 'flex-end',
    height: sizes.touchTarget,
    padding: spacing.xs,
    position: 'absolute',
    right: 0,
    top: 0,
    width: sizes.touchTarget,
  },
  removeMark: {
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    boxShadow: shadows.raised,
    padding: spacing.xs,
  },
});
