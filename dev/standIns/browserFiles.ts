import axios from 'axios';
import * as idb from 'idb-keyval';
import type { FileAdapter } from '@/services/device/adapters';
import { INSTALL_MARKER_PATH } from '@/services/session/sessionStorage';
import { isDescendantPath, listChildNames } from './filePaths';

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

export const browserFiles: FileAdapter = {
  // A browser's token never outlives its files, so the marker always exists. A test then signs in by storing a session.
  exists: async (path) => path === INSTALL_MARKER_PATH || (await idb.get(path)) !== undefined,

  getUri: async (path) => URL.createObjectURL(await readBlob(path)),

  write: (path, content) => writeBlob(path, new Blob([content.slice()])),

  async copyFrom(sourceUri, path) {
    const response = await fetch(sourceUri);
    await writeBlob(path, await response.blob());
  },

  list: async (directoryPath) => listChildNames(await idb.keys<string>(), directoryPath),

  async delete(path) {
    const storedPaths = await idb.keys<string>();
    await idb.delMany([path, ...storedPaths.filter((storedPath) => isDescendantPath(storedPath, path))]);
  },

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
