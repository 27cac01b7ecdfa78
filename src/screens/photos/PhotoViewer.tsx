import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { VisiblePhoto } from '@/database/queries/photos';
import { colors, radii, spacing } from '@/styles/tokens';
import { usePhotoUri } from './usePhotoUri';

/** Shows the thumbnail until the full size has loaded, and while offline. */
function FullPhoto({ photo, label }: { photo: VisiblePhoto; label: string }) {
  const window = useWindowDimensions();
  const thumbnail = usePhotoUri(photo.id, 'thumbnail');
  const full = usePhotoUri(photo.id, 'full');
  const uri = full.uri ?? thumbnail.uri;
  return (
    <View style={[styles.page, fitContainer(photo.width / photo.height, window)]}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel={label}
          allowDownscaling={false}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text color={colors.textInverse}>{full.hasFailed ? 'Connect to view this photo' : 'Loading photo…'}</Text>
      )}
    </View>
  );
}

interface PhotoViewerProps {
  photos: VisiblePhoto[];
  initialIndex: number;
  onClose: () => void;
}

/** Covers the window while mounted. Its buttons repeat the swipe for those who cannot make the gesture. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);

  return (
    <Modal
      animationType="fade"
      aria-label="Photo viewer"
      navigationBarTranslucent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* Android renders a modal outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.viewer}>
        <Gallery
          ref={galleryRef}
          data={photos}
          gap={spacing.xl}
          initialIndex={initialIndex}
          keyExtractor={(photo) => photo.id}
          renderItem={(photo, photoIndex) => <FullPhoto photo={photo} label={`Photo ${photoIndex + 1}`} />}
          onIndexChange={setIndex}
        />
        <IconButton
          icon="close"
          label="Close photo"
          variant="filled"
          isRound
          onPress={onClose}
          style={[styles.closeButton, { right: insets.right + spacing.lg, top: insets.top + spacing.lg }]}
        />
        {photos.length > 1 && (
          <View style={[styles.pager, { bottom: insets.bottom + spacing.xl }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => galleryRef.current?.setIndex(index - 1)}
            />
            <Text variant="label" aria-live="polite">{`${index + 1} of ${photos.length}`}</Text>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              isDisabled={index >= photos.length - 1}
              onPress={() => galleryRef.current?.setIndex(index + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { backgroundColor: colors.text, flex: 1 },
  page: { alignItems: 'center', justifyContent: 'center' },
  closeButton: { position: 'absolute' },
  pager: {
    alignItems: 'center',
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.xs,
    position: 'absolute',
  },
});
