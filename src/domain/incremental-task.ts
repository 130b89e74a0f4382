/**
 * A long calculation written as a generator. Each `yield` marks a point at which a scheduler may
 * suspend it so that the screen can draw.
 */
export type IncrementalTask<Result> = Generator<void, Result, void>;

export function runToCompletion<Result>(task: IncrementalTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
