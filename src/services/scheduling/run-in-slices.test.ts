import { afterEach, expect, test, vi } from 'vitest';

import { runInSlices } from './run-in-slices';

function* recordSteps(log, name, stepCount) {
  for (let index = 0; index < stepCount; index++) {
    log.push(name);
    yield;
  }
  return name;
}

afterEach(() => vi.restoreAllMocks());

test('resolves to the return value of the task', async () => {
  await expect(runInSlices(recordSteps([], 'result', 3))).resolves.toBe('result');
});

test('a high-priority task runs before an earlier low-priority task', async () => {
  const log = [];
  await Promise.all([
    runInSlices(recordSteps(log, 'low', 1), { priority: 'low' }),
    runInSlices(recordSteps(log, 'high', 1)),
  ]);
  expect(log).toEqual(['high', 'low']);
});

test('a timer fires between two slices of a long task', async () => {
  const log = [];
  vi.spyOn(performance, 'now').mockImplementation(() => log.length * 100);
  const result = runInSlices(recordSteps(log, 'step', 2));
  setTimeout(() => log.push('timer'), 0);
  await result;
  expect(log).toEqual(['step', 'timer', 'step']);
});

test('an aborted task rejects', async () => {
  await expect(
    runInSlices(recordSteps([], 'task', 1), { signal: AbortSignal.abort() }),
  ).rejects.toThrow('aborted');
});

test('a task that throws does not stop the next task', async () => {
  const results = await Promise.allSettled([
    runInSlices(recordSteps(null, 'failing', 1)),
    runInSlices(recordSteps([], 'next', 1)),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
