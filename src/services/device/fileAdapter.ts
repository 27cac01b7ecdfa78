import { Directory, File, Paths } from 'expo-file-system';
import type { FileAdapter } from './adapters';

export function getFile(path: string): File {
  return new File(Paths.document, path);
}

function prepareFile(path: string): File {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const fileAdapter: FileAdapter = {
  exists: async (path) => getFile(path).exists,

  getUri: async (path) => getFile(path).uri,

  async write(path, content) {
    const file = prepareFile(path);
    file.create({ overwrite: true });
    file.write(content);
  },

  copyFrom: (sourceUri, path) => new File(sourceUri).copy(prepareFile(path), { overwrite: true }),

  async list(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async delete(path) {
    const { exists, isDirectory } = Paths.info(Paths.join(Paths.document, path));
    if (exists) {
      (isDirectory ? new Directory(Paths.document, path) : getFile(path)).delete();
    }
  },

  async download(path, { url, headers, signal, onProgress }) {
    // Android streams into the destination, so an interrupted download would leave a truncated file at path.
    const partialFile = prepareFile(`${path}.partial`);
    await File.downloadFileAsync(url, partialFile, {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress?.(bytesWritten, totalBytes),
    });
    await partialFile.move(getFile(path), { overwrite: true });
  },

  upload: (path, { url, headers, signal, onProgress }) =>
    getFile(path).upload(url, {
      headers,
      signal,
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent, totalBytes),
    }),
};
