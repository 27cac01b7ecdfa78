import axios from 'axios';
import * as idb from 'idb-keyval';
import type { FileAdapter } from '@/services/device/adapters';

// Files are IndexedDB values keyed by path, so that they survive a reload.

async function readBlob(path: string): Promise<Blob> {
  const bytes = await idb.get<ArrayBuffer>(path);
  if (!bytes) {
    throw new Error(`No file exists at path ${path}.`);
  }
  return new Blob([bytes]);
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  await idb.set(path, await blob.arrayBuffer());
}

async function listDescendantPaths(directoryPath: string): Promise<string[]> {
  const paths = await idb.keys<string>();
  return paths.filter((path) => path.startsWith(`${directoryPath}/`));
}

export const browserFiles: FileAdapter = {
  exists: async (path) => (await idb.get(path)) !== undefined,

  getUri: async (path) => URL.createObjectURL(await readBlob(path)),

  write: (path, content) => writeBlob(path, new Blob([content.slice()])),

  async copyFrom(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  },

  async list(directoryPath) {
    const paths = await listDescendantPaths(directoryPath);
    const names = paths.map((path) => path.slice(directoryPath.length + 1).replace(/\/.*/, ''));
    return [...new Set(names)];
  },

  delete: async (path) => idb.delMany([path, ...(await listDescendantPaths(path))]),

  async download(path, { url, headers, signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total }) => onProgress?.(loaded, total ?? 0),
    });
    await writeBlob(path, response.data);
  },

  async upload(path, { url, headers, signal, onProgress }) {
    const response = await axios.post<string>(url, await readBlob(path), {
      headers,
      signal,
      responseType: 'text',
      validateStatus: () => true,
      onUploadProgress: ({ loaded, total }) => onProgress?.(loaded, total ?? 0),
    });
    return { status: response.status, body: response.data };
  },
};
