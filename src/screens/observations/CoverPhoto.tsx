import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Chip } from '@/components/Chip';
import type { VisiblePhoto } from '@/database/queries/photos';
import { formatCount } from '@/domain/text/formatText';
import { Photo } from '@/screens/photos/Photo';
import { spacing } from '@/styles/tokens';

/** The first of `photos` and their number. It renders nothing if there are none. */
export function CoverPhoto({ photos, style }: { photos: VisiblePhoto[]; style: StyleProp<ViewStyle> }) {
  const [firstPhoto] = photos;
  if (!firstPhoto) {
    return null;
  }
  return (
    <View style={style}>
      <Photo photo={firstPhoto} label="Observation photo" style={StyleSheet.absoluteFill} />
      {photos.length > 1 && (
        <View style={styles.count}>
          <Chip label={formatCount(photos.length, 'photo')} tone="grey" icon="images" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { bottom: spacing.sm, position: 'absolute', right: spacing.sm },
});
