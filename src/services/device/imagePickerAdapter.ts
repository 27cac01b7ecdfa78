import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';
import type { ImagePickerAdapter } from './adapters';

const JPEG_QUALITY = 0.8;

function listUris(result: ImagePicker.ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

async function renderImage(source: string | ImageRef, size?: { width?: number; height?: number }): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

/** Measures the decoded image, because the picker's dimensions can be 0 or ignore the orientation tag. */
async function renderScaledImage(uri: string, maxSideLength: number): Promise<ImageRef> {
  const image = await renderImage(uri);
  if (Math.max(image.width, image.height) <= maxSideLength) {
    return image;
  }
  const size = image.width >= image.height ? { width: maxSideLength } : { height: maxSideLength };
  return renderImage(image, size).finally(() => image.release());
}

export const imagePickerAdapter: ImagePickerAdapter = {
  async pick(source, maxCount) {
    if (source === 'camera') {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      return granted ? listUris(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
    }
    // The system photo picker runs outside the app and needs no permission on either platform.
    const result = await ImagePicker.launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return listUris(result);
  },

  async takeInterruptedResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'canceled' in result ? listUris(result) : [];
  },

  async encodeJpeg(uri, maxSideLength) {
    const image = await renderScaledImage(uri, maxSideLength);
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY }).finally(() => image.release());
  },

  async deleteTemporaryFile(uri) {
    if (uri.startsWith(Paths.cache.uri)) {
      new File(uri).delete();
    }
  },

  openSystemSettings: () => Linking.openSettings(),
};
