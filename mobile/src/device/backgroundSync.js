import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';
import { reportUnexpectedError } from '../api/errors';

const TASK_NAME = 'dangbeon.backgroundSync';

/** The shortest interval that Android allows. Both systems can run the task much later. */
const MIN_INTERVAL_MINUTES = 15;

/** Call while the entry module loads: the system runs the task without mounting any component. */
export function defineBackgroundSync(synchronize) {
  TaskManager.defineTask(TASK_NAME, async () => {
    try {
      await synchronize();
      return BackgroundTask.BackgroundTaskResult.Success;
    } catch (error) {
      reportUnexpectedError(error);
      return BackgroundTask.BackgroundTaskResult.Failed;
    }
  });
}

export function startBackgroundSync() {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES });
}

export function stopBackgroundSync() {
  return BackgroundTask.unregisterTaskAsync(TASK_NAME);
}
