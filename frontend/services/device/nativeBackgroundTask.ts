import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import type { BackgroundTask } from './types';

const TASK_NAME = 'background-sync';
/** The shortest interval that Android accepts. */
const INTERVAL_MINUTES = 15;

/**
 * Call it while the entry module loads: the system starts the task without mounting a component.
 * runTask resolves to whether no further run is needed.
 */
export function defineBackgroundTask(runTask: () => Promise<boolean>): BackgroundTask {
  defineTask(TASK_NAME, async () => {
    if (!(await runTask())) return BackgroundTaskResult.Failed;
    // iOS would never receive the result of a task that has unregistered itself.
    if (Platform.OS === 'android') await unregisterTaskAsync(TASK_NAME);
    return BackgroundTaskResult.Success;
  });
  return {
    schedule: () => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }),
    cancel: () => unregisterTaskAsync(TASK_NAME),
  };
}
