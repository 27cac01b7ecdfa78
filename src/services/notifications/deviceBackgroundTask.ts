import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTaskAdapter } from './notificationAdapters';

const TASK_NAME = 'background-sync';
/** The shortest interval that Android allows. iOS treats it as a lower bound. */
const MINIMUM_INTERVAL_MINUTES = 15;

export const backgroundTaskAdapter: BackgroundTaskAdapter = {
  register(task) {
    defineTask(TASK_NAME, () =>
      task().then(
        () => BackgroundTaskResult.Success,
        () => BackgroundTaskResult.Failed,
      ),
    );
    return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
  },
};
