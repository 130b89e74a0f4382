import { expect, jest, test } from '@jest/globals';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { registerPurgeTask } from './purge-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));

function registerTask(purgeExpired: () => Promise<void>) {
  registerPurgeTask({ purgeExpired });
  const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
  return { taskName, runTask };
}

test('the task is defined synchronously and registered to run daily', () => {
  const { taskName } = registerTask(jest.fn());

  expect(registerTaskAsync).toHaveBeenLastCalledWith(taskName, { minimumInterval: 1440 });
});

test('a run purges and reports success', async () => {
  const purgeExpired = jest.fn();

  expect(await registerTask(purgeExpired).runTask()).toBe(BackgroundTaskResult.Success);
  expect(purgeExpired).toHaveBeenCalledTimes(1);
});

test('a failed purge reports failure', async () => {
  const { runTask } = registerTask(() => Promise.reject(new Error('Write failed.')));

  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
