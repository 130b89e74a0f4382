import { minutesInDay } from 'date-fns/constants';
import { attemptAsync } from 'es-toolkit';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Storage } from '../storage/storage';

const TASK_NAME = 'purge-expired-records';
const INTERVAL_MINUTES = minutesInDay;

/** Call it at module scope, because a background launch mounts no component. */
export function registerPurgeTask(storage: Pick<Storage, 'purgeExpired'>): void {
  defineTask(TASK_NAME, async () => {
    const [error] = await attemptAsync(storage.purgeExpired);
    return error ? BackgroundTaskResult.Failed : BackgroundTaskResult.Success;
  });
  // The purges at launch and in the foreground do not depend on the registration.
  void attemptAsync(() => registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }));
}
