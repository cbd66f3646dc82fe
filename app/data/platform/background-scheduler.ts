import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundScheduler } from './platform';

const TASK_NAME = 'flush-queues';
// The shortest interval that expo-background-task supports.
const MIN_INTERVAL_MINUTES = 15;

export const backgroundScheduler: BackgroundScheduler = {
  defineTask(runTask) {
    defineTask(TASK_NAME, async () => {
      await runTask();
      return BackgroundTaskResult.Success;
    });
  },
  registerTask: () => registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES }),
  unregisterTask: () => unregisterTaskAsync(TASK_NAME),
};
