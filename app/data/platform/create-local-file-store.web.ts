import type { LocalFileStore } from './platform';

const STORE_NAME = 'outgoing-files';

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(new Error('IndexedDB request failed', { cause: request.error }));
  });
}

async function queryStore<Result>(
  createRequest: (store: IDBObjectStore) => IDBRequest<Result>,
): Promise<Result> {
  const openRequest = indexedDB.open(STORE_NAME);
  openRequest.onupgradeneeded = () => openRequest.result.createObjectStore(STORE_NAME);
  const database = await awaitRequest(openRequest);
  try {
    const store = database.transaction(STORE_NAME, 'readwrite').objectStore(STORE_NAME);
    return await awaitRequest(createRequest(store));
  } finally {
    database.close();
  }
}

async function findBlob(fileId: string): Promise<Blob | null> {
  const value = await queryStore<unknown>((store) => store.get(fileId));
  return value instanceof Blob ? value : null;
}

/** A picked file's blob: URL ends with the page, so its content is kept in IndexedDB. */
export function createLocalFileStore(): LocalFileStore {
  const objectUrlsByFileId = new Map<string, string>();
  return {
    async importFile(fileId, sourceUri) {
      const blob = await (await fetch(sourceUri)).blob();
      await queryStore((store) => store.put(blob, fileId));
      return blob.size;
    },
    readFile: async (fileId) => (await findBlob(fileId))?.arrayBuffer() ?? null,
    async getFileUri(fileId) {
      const blob = await findBlob(fileId);
      if (!blob) throw new Error(`Local file ${fileId} does not exist`);
      const objectUrl = objectUrlsByFileId.get(fileId) ?? URL.createObjectURL(blob);
      objectUrlsByFileId.set(fileId, objectUrl);
      return objectUrl;
    },
    async listFileIds() {
      const keys = await queryStore((store) => store.getAllKeys());
      return keys.filter((key) => typeof key === 'string');
    },
    async deleteFile(fileId) {
      const objectUrl = objectUrlsByFileId.get(fileId);
      if (objectUrl) URL.revokeObjectURL(objectUrl);
      objectUrlsByFileId.delete(fileId);
      await queryStore((store) => store.delete(fileId));
    },
  };
}
