import { once } from 'es-toolkit/function';
import type { KeyValueStorage } from '../src/services';

const DATABASE_NAME = 'replica';
const STORE_NAME = 'values';

const openDatabase = once(
  () =>
    new Promise<IDBDatabase>((resolve, reject) => {
      const request = indexedDB.open(DATABASE_NAME);
      request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    }),
);

async function runTransaction<Value>(
  mode: IDBTransactionMode,
  createRequest: (store: IDBObjectStore) => IDBRequest,
): Promise<Value> {
  const transaction = (await openDatabase()).transaction(STORE_NAME, mode);
  const request = createRequest(transaction.objectStore(STORE_NAME));
  transaction.commit();
  return new Promise((resolve, reject) => {
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
  });
}

/** Replaces the replica's files. Like them, it is independent of AsyncStorage, which uses localStorage. */
export const indexedDbStorage: KeyValueStorage = {
  getItem: async (key) =>
    (await runTransaction<string | undefined>('readonly', (store) => store.get(key))) ?? null,
  setItem: (key, value) => runTransaction('readwrite', (store) => store.put(value, key)),
  removeItem: (key) => runTransaction('readwrite', (store) => store.delete(key)),
  getAllKeys: () => runTransaction('readonly', (store) => store.getAllKeys()),
};
