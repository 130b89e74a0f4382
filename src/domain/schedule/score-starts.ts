import type { IncrementalTask } from '../incremental-task';
import type { PreparedRoute } from '../pacing/prepared-route';
import { summarizeStart } from '../verdict/summarize-start';
import type { StartSummary } from '../verdict/verdict';

/** One entry for each of `starts`: null where the forecast does not cover the ride. */
export function* scoreStarts(
  route: PreparedRoute,
  starts: number[],
): IncrementalTask<(StartSummary | null)[]> {
  const summaries: (StartSummary | null)[] = [];
  for (const startAt of starts) {
    summaries.push(summarizeStart(route, startAt));
    yield;
  }
  return summaries;
}
