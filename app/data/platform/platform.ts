import type { Unsubscribe } from '../../providers/lane';

/** In the system's cache directory. */
export const DOWNLOAD_DIRECTORY_NAME = 'downloads';

export interface KeyValueStorage {
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
}

export interface TokenStore {
  readToken: () => string | null;
  writeToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
}

/** Durable copies of the attachments of drafts and queued messages. */
export interface LocalFileStore {
  /** Returns the size in bytes. */
  importFile: (fileId: string, sourceUri: string) => Promise<number>;
  /** Returns null if the file does not exist. */
  readFile: (fileId: string) => Promise<ArrayBuffer | null>;
  getFileUri: (fileId: string) => Promise<string>;
  listFileIds: () => Promise<string[]>;
  deleteFile: (fileId: string) => Promise<void>;
}

/** The system's scheduler for the app's one background task. */
export interface BackgroundScheduler {
  /** Must be called while the entry module loads: the system can run the task without rendering. */
  defineTask: (runTask: () => Promise<void>) => void;
  /** Asks the system to run the task periodically while there is a network. Idempotent. */
  registerTask: () => Promise<void>;
  unregisterTask: () => Promise<void>;
}

export interface Toast {
  title: string;
  message?: string;
  preset: 'done' | 'error';
}

/** Everything that the data layer needs from the device. */
export interface DataPlatform {
  storage: KeyValueStorage;
  tokenStore: TokenStore;
  /** Holds the tokens of signed-out sessions that the server has yet to end. */
  revocationStore: TokenStore;
  fileStore: LocalFileStore;
  backgroundScheduler: BackgroundScheduler;
  createId: () => string;
  createWebSocket: (url: string) => WebSocket;
  /** Deletes cached images and downloaded attachments. */
  clearFileCaches: () => Promise<void>;
  showToast: (toast: Toast) => void;
  /** Called when the device loses, gains or switches its network. */
  onNetworkChange: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** False if a call or the background task launched the app. */
  isForeground: () => boolean;
  onForegroundChange: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Called when another browser tab may have changed `storage` or the token. */
  onExternalStorageChange: (listener: () => void) => Unsubscribe;
}
