import { compact, invariant } from 'es-toolkit';

import type { Route } from '@/domain/library/route';
import type { RiderProfile } from '@/domain/pacing/rider-profile';
import { scoreStarts } from '@/domain/schedule/score-starts';
import type { StartSummary } from '@/domain/verdict/verdict';
import { runInSlices, type TaskPriority } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

import { loadPreparedRoute } from './load-prepared-route';

interface ScoringRequest {
  route: Route;
  profile: RiderProfile;
  starts: number[];
  priority: TaskPriority;
  signal?: AbortSignal;
}

/** Scores those of `starts` that the route's stored forecast covers. */
export function scoreStoredRoute(
  services: Pick<Services, 'storage' | 'scoringQueues'>,
  { route, profile, starts, ...options }: ScoringRequest,
): Promise<StartSummary[]> {
  return services.scoringQueues[options.priority](async () => {
    invariant(!options.signal?.aborted, `Scoring of route ${route.id} was aborted while queued.`);
    const prepared = await loadPreparedRoute(services, route, profile, options);
    return prepared ? compact(await runInSlices(scoreStarts(prepared, starts), options)) : [];
  });
}
