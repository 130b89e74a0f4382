import type { IncrementalTask } from '@/domain/incremental-task';

/** A slice ends at the first yield after this time, which leaves the rest of a frame to the screen. */
const SLICE_BUDGET_MILLISECONDS = 8;

export type TaskPriority = 'high' | 'low';

export interface SchedulingOptions {
  /** A `low` task advances only while no `high` task is queued. */
  priority?: TaskPriority;
  signal?: AbortSignal;
}

/** Runs a task to its next yield, and returns whether it has settled. */
type AdvanceTask = () => boolean;

// One queue for the whole app: separate timers would fire back to back and add up to a long block.
const queues: Record<TaskPriority, AdvanceTask[]> = { high: [], low: [] };

const hasQueuedTasks = () => queues.high.length + queues.low.length > 0;

function runSlice() {
  const deadline = performance.now() + SLICE_BUDGET_MILLISECONDS;
  while (hasQueuedTasks() && performance.now() < deadline) {
    const queue = queues.high.length > 0 ? queues.high : queues.low;
    if (queue[0]?.()) queue.shift();
  }
  if (hasQueuedTasks()) scheduleSlice();
}

let sliceTimer: ReturnType<typeof setTimeout> | undefined;

function scheduleSlice() {
  clearTimeout(sliceTimer);
  sliceTimer = setTimeout(runSlice, 0);
}

/** Runs `task` in short slices between frames. Rejects if `task` throws or `signal` aborts. */
export function runInSlices<Result>(
  task: IncrementalTask<Result>,
  { priority = 'high', signal }: SchedulingOptions = {},
): Promise<Result> {
  return new Promise((resolve, reject) => {
    queues[priority].push(() => {
      try {
        if (signal?.aborted) throw new Error('The task was aborted by its signal.');
        const step = task.next();
        if (step.done) resolve(step.value);
        return step.done === true;
      } catch (error) {
        reject(error);
        return true;
      }
    });
    scheduleSlice();
  });
}
