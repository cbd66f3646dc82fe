/** A page cannot clear the browser's cache or its downloads. */
export function clearFileCaches(): Promise<void> {
  return Promise.resolve();
}
