import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Touchable } from '@/components/Touchable';
import type { VisiblePhoto } from '@/database/queries/photos';
import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

interface PhotoButtonProps {
  photo: VisiblePhoto;
  /** The photos that the viewer swipes through, including `photo`. */
  gallery?: VisiblePhoto[];
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** A thumbnail that opens the full-screen viewer. */
export function PhotoButton({ photo, gallery = [photo], style }: PhotoButtonProps) {
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const index = gallery.findIndex(({ id }) => id === photo.id);
  const position = gallery.length > 1 ? ` ${index + 1} of ${gallery.length}` : '';
  return (
    <>
      <Touchable aria-label={`View photo${position}`} onPress={() => setIsViewerOpen(true)} style={style}>
        <Photo photo={photo} label={`Photo${position}`} style={StyleSheet.absoluteFill} />
      </Touchable>
      {isViewerOpen && <PhotoViewer photos={gallery} initialIndex={index} onClose={() => setIsViewerOpen(false)} />}
    </>
  );
}
