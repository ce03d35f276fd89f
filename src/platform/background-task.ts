import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

// The system treats this as a minimum, and several chances a day make one run a day likely.
const MINIMUM_INTERVAL_MINUTES = 6 * 60;

/** Call at module scope: the system can start the bundle for a task without mounting any screen. */
export function defineBackgroundTask(taskName: string, runTask: () => Promise<void>): void {
  defineTask(taskName, () =>
    runTask().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // A failed registration must not stop the app, and the next launch repeats it.
  void Promise.allSettled([
    registerTaskAsync(taskName, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
  ]);
}
