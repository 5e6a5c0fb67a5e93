import type { Content } from 'tinybase';
import { createContentPersistence } from './createContentPersistence';
import { applyFault } from './previewControls';

// IndexedDB, because 2,000 profiles exceed the localStorage quota.
const DATABASE_NAME = 'planner-preview';
const OBJECT_STORE_NAME = 'stores';

function openDatabase(): Promise<IDBDatabase> {
  return new Promise((resolve, reject) => {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () => request.result.createObjectStore(OBJECT_STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

async function runTransaction<Result>(
  mode: IDBTransactionMode,
  createRequest: (objectStore: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const database = await openDatabase();
  return new Promise((resolve, reject) => {
    const transaction = database.transaction(OBJECT_STORE_NAME, mode);
    const request = createRequest(transaction.objectStore(OBJECT_STORE_NAME));
    transaction.oncomplete = () => resolve(request.result);
    transaction.onabort = () => reject(transaction.error);
    database.close();
  });
}

export const browserPersistence = createContentPersistence({
  async readContent(tableName) {
    const content = await runTransaction<Content | undefined>('readonly', (objectStore) =>
      objectStore.get(tableName),
    );
    return content ?? window.previewControls?.seed?.[tableName];
  },
  async writeContent(tableName, content) {
    await runTransaction('readwrite', (objectStore) => objectStore.put(content, tableName));
  },
  applyFault,
});
