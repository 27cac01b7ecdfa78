import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { DocumentPickerAdapter } from './adapters';

export const documentPickerAdapter: DocumentPickerAdapter = {
  async pick(checkSize) {
    // Android providers label CSV files with many MIME types, so a filter would disable some of them.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) {
      return null;
    }
    const cachedCopy = new File(asset.uri);
    try {
      checkSize(cachedCopy.size);
      return { name: asset.name, bytes: await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },
};
