import type { ImagePickerAdapter } from '@/services/device/adapters';

/** Returns a picker on which the user always chooses one HEIC image. */
export function createTestImagePicker(): ImagePickerAdapter {
  return {
    pick: async () => ['file:///cache/picked.heic'],
    takeInterruptedResult: async () => [],
    encodeJpeg: async (uri, maxSideLength) => ({ uri: `${uri}.jpg`, width: maxSideLength, height: maxSideLength / 2 }),
    deleteTemporaryFile: async () => undefined,
    openSystemSettings: async () => undefined,
  };
}
