import type { BackgroundScheduler } from './platform';

/** A hidden tab keeps running, and a closed one cannot be woken. */
export const backgroundScheduler: BackgroundScheduler = {
  defineTask: () => undefined,
  registerTask: () => Promise.resolve(),
  unregisterTask: () => Promise.resolve(),
};
