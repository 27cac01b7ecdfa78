import type { DocumentPickerAdapter } from '@/services/device/adapters';
import { chooseFiles } from './chooseFiles';

export const browserDocumentPicker: DocumentPickerAdapter = {
  async pick(checkSize) {
    const [file] = await chooseFiles();
    if (!file) {
      return null;
    }
    checkSize(file.size);
    return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
  },
};
