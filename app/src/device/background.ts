import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'refresh';
const LEAST_MINUTES_BETWEEN_RUNS = 6 * 60;

/** Runs `work` now and then while the app is closed. When, and whether at all, is up to the system. */
export function runInBackground(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  registerTaskAsync(TASK, { minimumInterval: LEAST_MINUTES_BETWEEN_RUNS }).catch(console.warn);
}
