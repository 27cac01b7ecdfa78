import type { FileAdapter } from '@/services/device/adapters';
import { isDescendantPath, listChildNames } from '../standIns/filePaths';
import type { Network } from './TestNetwork';

/** Returns an empty file system in memory, whose transfers go through network. */
export function createMemoryFiles(network: Network): FileAdapter {
  const contentsByPath = new Map<string, unknown>();

  return {
    exists: async (path) => contentsByPath.has(path),

    getUri: async (path) => `file:///documents/${path}`,

    async write(path, content) {
      contentsByPath.set(path, content);
    },

    async copyFrom(sourceUri, path) {
      contentsByPath.set(path, sourceUri);
    },

    list: async (directoryPath) => listChildNames([...contentsByPath.keys()], directoryPath),

    async delete(path) {
      for (const storedPath of contentsByPath.keys()) {
        if (storedPath === path || isDescendantPath(storedPath, path)) {
          contentsByPath.delete(storedPath);
        }
      }
    },

    async download(path, { url, headers }) {
      const { status, body } = await network.send({ method: 'get', url, authorization: headers.Authorization });
      if (status !== 200) {
        throw new Error(`GET ${url} answered ${status}.`);
      }
      contentsByPath.set(path, body);
    },

    async upload(path, { url, headers }) {
      const request = { method: 'post', url, authorization: headers.Authorization, body: contentsByPath.get(path) };
      const { status, body } = await network.send(request);
      return { status, body: JSON.stringify(body) };
    },
  };
}
