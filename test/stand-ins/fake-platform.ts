import { randomUUID } from 'node:crypto';
import { WebSocket as NodeWebSocket } from 'ws';
import type {
  BackgroundScheduler,
  DataPlatform,
  Toast,
  TokenStore,
} from '../../app/data/platform/platform';
import { createEmitter } from '../../app/providers/create-emitter';

interface FakePlatformOptions {
  token?: string | null;
  /** The initial content of the key-value storage. */
  records?: Record<string, string>;
}

function createFakeTokenStore(initialToken: string | null): TokenStore {
  let storedToken = initialToken;
  return {
    readToken: () => storedToken,
    writeToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

function createFakeBackgroundScheduler() {
  let runTask: () => Promise<void>;
  let isRegistered = false;
  const scheduler: BackgroundScheduler = {
    defineTask: (task) => void (runTask = task),
    registerTask: async () => void (isRegistered = true),
    unregisterTask: async () => void (isRegistered = false),
  };
  return { ...scheduler, isRegistered: () => isRegistered, runTask: () => runTask() };
}

/** An in-memory device. Passing the same one to a second runtime simulates a restart. */
export function createFakePlatform({ token = null, records = {} }: FakePlatformOptions = {}) {
  const storedRecords = new Map(Object.entries(records));
  const files = new Map<string, ArrayBuffer>();
  const cachedFileNames = new Set<string>();
  const toasts: Toast[] = [];
  const networkChanges = createEmitter<[boolean]>();
  const foregroundChanges = createEmitter<[boolean]>();
  const backgroundScheduler = createFakeBackgroundScheduler();
  let isForeground = true;

  const platform: DataPlatform = {
    storage: {
      getString: (key) => storedRecords.get(key),
      set: (key, value) => void storedRecords.set(key, value),
    },
    tokenStore: createFakeTokenStore(token),
    revocationStore: createFakeTokenStore(null),
    fileStore: {
      // The content of an imported file is its source URI.
      async importFile(fileId, sourceUri) {
        const content = new Uint8Array(Buffer.from(sourceUri));
        files.set(fileId, content.buffer);
        return content.byteLength;
      },
      readFile: async (fileId) => files.get(fileId) ?? null,
      getFileUri: async (fileId) => `file:///outgoing-files/${fileId}`,
      listFileIds: async () => [...files.keys()],
      deleteFile: async (fileId) => void files.delete(fileId),
    },
    backgroundScheduler,
    createId: randomUUID,
    createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    clearFileCaches: async () => cachedFileNames.clear(),
    showToast: (toast) => void toasts.push(toast),
    onNetworkChange: networkChanges.subscribe,
    isForeground: () => isForeground,
    onForegroundChange: foregroundChanges.subscribe,
    onExternalStorageChange: () => () => undefined,
  };
  return {
    ...platform,
    backgroundScheduler,
    records: storedRecords,
    files,
    cachedFileNames,
    toasts,
    /** Only reports the change. `backend.setReachable(false)` makes requests fail. */
    setConnected: networkChanges.emit,
    setForeground(value: boolean) {
      isForeground = value;
      foregroundChanges.emit(value);
    },
  };
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;
