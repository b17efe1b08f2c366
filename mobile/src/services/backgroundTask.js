import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'backup';
const MINIMUM_INTERVAL_MIN = 15;

/**
 * Sets the work of the app's background task. Call it while the bundle loads, since the system
 * can start the app for this task without rendering it.
 */
export function defineBackgroundTask(runTask) {
  defineTask(TASK_NAME, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const backgroundTask = {
  /** The system chooses when an enabled task runs, and waits for a network connection. */
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN })
      : unregisterTaskAsync(TASK_NAME),
};
