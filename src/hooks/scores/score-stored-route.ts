import { compact, invariant } from 'es-toolkit';

import { scoreStarts } from '@/domain/schedule/score-starts';
import type { StartSummary } from '@/domain/verdict/verdict';
import { runInSlices, type SchedulingOptions } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

import { loadPreparedRoute } from './load-prepared-route';

/** Scores those of `starts` that the route's stored forecast covers. */
export function scoreStoredRoute(
  services: Pick<Services, 'storage' | 'enqueueScoring'>,
  routeId: string,
  starts: number[],
  options: SchedulingOptions,
): Promise<StartSummary[]> {
  return services.enqueueScoring(async () => {
    invariant(!options.signal?.aborted, `Scoring of route ${routeId} was aborted while queued.`);
    const route = await loadPreparedRoute(services, routeId, options);
    return route ? compact(await runInSlices(scoreStarts(route, starts), options)) : [];
  });
}
