import { combineUnsubscribes } from '../../providers/combine-unsubscribes';
import type { Unsubscribe } from '../../providers/lane';
import { observeState } from '../observe-state';
import type { RuntimeContext } from '../runtime-context';
import { createSerialTask } from '../sync/create-serial-task';
import type { RequestQueue } from './request-queue';

/** Keeps the background task registered while one of `queues` has a pending request. */
export function startBackgroundScheduling(
  { store, platform: { backgroundScheduler } }: RuntimeContext,
  queues: RequestQueue[],
): Unsubscribe {
  const registration = createSerialTask(async () => {
    if (queues.some((queue) => queue.hasPendingRequests())) {
      await backgroundScheduler.registerTask();
    } else if (store.getState().device.isForeground) {
      // Only in the foreground: a task that is unregistered while it runs never completes on iOS.
      await backgroundScheduler.unregisterTask();
    }
  });
  const updateRegistration = (): void => void registration.run();

  return combineUnsubscribes([
    registration.start(),
    observeState(store, (state) => state.outbox, updateRegistration),
    observeState(store, (state) => state.device.isForeground, updateRegistration),
  ]);
}
