/** Saved requests that must reach the server even if the user leaves the app. */
export interface RequestQueue {
  hasPendingRequests: () => boolean;
  /** Resolves when the queue is empty or an attempt has failed. It never rejects. */
  flushRequests: () => Promise<void>;
}
