import { Image } from 'expo-image';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { VisiblePhoto } from '@/database/queries/photos';
import { colors, MOTION_DURATION_MILLISECONDS, radii, spacing, tones, type Tone } from '@/styles/tokens';
import { usePhotoUri } from './usePhotoUri';
import { useUploadStatus } from './useUploadStatus';

function UploadBadge({ label, icon, tone }: { label: string; icon: IconName; tone: Tone }) {
  return (
    <View accessible role="img" aria-label={label} style={[styles.badge, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={16} color={tones[tone].text} />
    </View>
  );
}

function QueuedMark({ photo }: { photo: VisiblePhoto }) {
  const progress = useUploadStatus((uploader) => uploader.getProgress(photo.id));
  const hasFailed = useUploadStatus((uploader) => uploader.hasFailed());
  if (progress !== null) {
    return (
      <View style={styles.progress}>
        <ProgressBar progress={progress} label="Uploading photo" />
      </View>
    );
  }
  return hasFailed ? (
    <UploadBadge label="Photo not uploaded yet" icon="refresh" tone="red" />
  ) : (
    <UploadBadge label="Photo waiting to upload" icon="cloud-upload-outline" tone="yellow" />
  );
}

interface PhotoProps {
  photo: VisiblePhoto;
  /** The accessibility label. */
  label: string;
  /** Must give the photo a size. The image is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail with its upload state. It holds no control, so it can be placed inside one. */
export function Photo({ photo, label, style }: PhotoProps) {
  const { uri, hasFailed } = usePhotoUri(photo.id, 'thumbnail');
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          // A copy in the library's disk cache would outlive the purge of a photo that is no longer visible.
          cachePolicy="memory"
          transition={MOTION_DURATION_MILLISECONDS}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={hasFailed ? 'cloud-offline-outline' : 'image-outline'} size={24} color={colors.inputBorder} />
      )}
      {hasFailed && (
        <Text
          variant="caption"
          color={colors.textMuted}
          align="center"
          maxFontSizeMultiplier={1.2}
          style={styles.failure}
        >
          Connect to view
        </Text>
      )}
      {photo.uploadState === 'queued' && <QueuedMark photo={photo} />}
      {photo.uploadState === 'refused' && <UploadBadge label="Photo not sent" icon="alert-circle" tone="red" />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    backgroundColor: tones.grey.fill,
    borderRadius: radii.button,
    justifyContent: 'center',
    overflow: 'hidden',
  },
  failure: { maxWidth: '100%', paddingHorizontal: spacing.sm },
  badge: { borderRadius: radii.pill, bottom: spacing.sm, left: spacing.sm, padding: 6, position: 'absolute' },
  progress: { bottom: spacing.sm, left: spacing.sm, position: 'absolute', right: spacing.sm },
});
