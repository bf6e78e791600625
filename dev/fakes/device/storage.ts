import axios, {type AxiosAdapter} from 'axios';
import type {
  FileStorage,
  KeyValueStorage,
  TemporaryImage,
} from '../../../src/device';

export interface MemoryKeyValueStorage extends KeyValueStorage {
  entries: Map<string, string>;
}

export function createMemoryKeyValueStorage(
  initialEntries?: Map<string, string>,
): MemoryKeyValueStorage {
  const entries = new Map(initialEntries);
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    async setItem(key, value) {
      entries.set(key, value);
    },
    async removeItem(key) {
      entries.delete(key);
    },
  };
}

/** The subset of `Map<string, Blob>` that IndexedDB can also provide. */
export interface BlobStore {
  get(path: string): Blob | undefined | Promise<Blob | undefined>;
  set(path: string, blob: Blob): unknown;
  delete(path: string): unknown;
  keys(): Iterable<string> | Promise<Iterable<string>>;
}

export function createTemporaryImage(
  content: Blob | Uint8Array,
): TemporaryImage {
  const blob =
    content instanceof Blob
      ? content
      : new Blob([new Uint8Array(content)], {type: 'image/jpeg'});
  return {uri: URL.createObjectURL(blob), byteSize: blob.size};
}

export function createBlobFileStorage(
  blobs: BlobStore,
  adapter: AxiosAdapter,
): FileStorage {
  const urisByPath = new Map<string, string>();

  async function saveBlob(path: string, blob: Blob): Promise<void> {
    await blobs.set(path, blob);
    urisByPath.delete(path);
  }

  return {
    async saveImage(sourceUri, path) {
      await saveBlob(path, await (await fetch(sourceUri)).blob());
    },
    saveText: (text, path) => saveBlob(path, new Blob([text])),
    async downloadFile(url, headers, path) {
      const response = await axios.get<Blob>(url, {
        adapter,
        headers,
        responseType: 'blob',
        validateStatus: status => status === 200,
      });
      await saveBlob(path, response.data);
    },
    async getFileUri(path) {
      const blob = await blobs.get(path);
      if (!blob) {
        return null;
      }
      const uri = urisByPath.get(path) ?? URL.createObjectURL(blob);
      urisByPath.set(path, uri);
      return uri;
    },
    async createUploadPart(path) {
      const blob = await blobs.get(path);
      if (!blob) {
        throw new Error(`No file exists at path "${path}"`);
      }
      return blob;
    },
    async removePath(path) {
      const prefix = path.endsWith('/') ? path : `${path}/`;
      for (const storedPath of [...(await blobs.keys())]) {
        if (storedPath === path || storedPath.startsWith(prefix)) {
          await blobs.delete(storedPath);
        }
      }
    },
  };
}
