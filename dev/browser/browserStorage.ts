import {clear, createStore, del, get, keys, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {KeyValueStorage, SqlDriver} from '../../src/device';
import {createSqlJsDriver} from '../fakes/device/sqlJsDriver';
import type {BlobStore} from '../fakes/device/storage';
import {storageNamespace} from './browserState';
import {persistChanges} from './persistChanges';

const DATABASE_KEY = 'database';

export const valueStore = createStore(`${storageNamespace}:values`, 'values');
const fileStore = createStore(`${storageNamespace}:files`, 'files');
/** The app runs until the page reloads, and must not save its database again. */
let isCleared = false;

export const indexedDbBlobStore: BlobStore = {
  get: path => get<Blob>(path, fileStore),
  set: (path, blob) => set(path, blob, fileStore),
  delete: path => del(path, fileStore),
  keys: () => keys<string>(fileStore),
};

export function createLocalKeyValueStorage(name: string): KeyValueStorage {
  const prefix = `${storageNamespace}:${name}:`;
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}

export function createPersistentSqlDriver(): SqlDriver {
  const driver = createSqlJsDriver(async () => {
    const [{Database}, content] = await Promise.all([
      initSqlJs({locateFile: () => sqlWasmUrl}),
      get<Uint8Array>(DATABASE_KEY, valueStore),
    ]);
    return new Database(content);
  });
  return persistChanges(driver, async content => {
    if (!isCleared) {
      await set(DATABASE_KEY, content, valueStore);
    }
  });
}

export async function clearStorage(): Promise<void> {
  isCleared = true;
  await Promise.all([clear(valueStore), clear(fileStore)]);
  Object.keys(localStorage)
    .filter(key => key.startsWith(`${storageNamespace}:`))
    .forEach(key => localStorage.removeItem(key));
}
