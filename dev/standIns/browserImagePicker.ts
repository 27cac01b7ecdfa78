import type { ImagePickerAdapter } from '@/services/device/adapters';
import { chooseFiles } from './chooseFiles';
import { STORAGE_KEYS } from './storageKeys';

/** Opens the browser's file chooser for both the camera and the library. */
export const browserImagePicker: ImagePickerAdapter = {
  async pick(_source, maxCount) {
    if (localStorage.getItem(STORAGE_KEYS.isPhotoAccessDenied)) {
      return 'denied';
    }
    const files = await chooseFiles({ accept: 'image/*', multiple: maxCount > 1 });
    return files.map((file) => URL.createObjectURL(file));
  },

  takeInterruptedResult: async () => [],

  async encodeJpeg(uri, maxSideLength) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(1, maxSideLength / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg' });
    return { uri: URL.createObjectURL(jpeg), width: canvas.width, height: canvas.height };
  },

  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),

  /** Acts as if the user had granted access in the system settings. */
  openSystemSettings: async () => localStorage.removeItem(STORAGE_KEYS.isPhotoAccessDenied),
};
