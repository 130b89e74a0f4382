import type { Route } from '@/domain/library/route';
import { indexRoute } from '@/domain/ride/indexed-route';
import { matchRecording } from '@/domain/ride/match-recording';
import type { Recording } from '@/domain/ride/recording';
import { selectCandidates } from '@/domain/ride/select-candidates';
import { runInSlices } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

/** Matching is symmetric, so the ride acts as the route here and each outline as a signature. */
async function selectCandidateRoutes(routes: Route[], { samples, distanceM }: Recording) {
  const rideLine = await runInSlices(indexRoute({ points: samples, distanceM, loop: 'loop' }));
  const tracks = routes.map((route) => ({
    route,
    distanceM: route.distanceM,
    signature: route.outline,
  }));
  const candidates = await runInSlices(selectCandidates(rideLine, tracks));
  return candidates.map(({ route }) => route);
}

/** A saved route that `recording` matches. A route whose track cannot be read is skipped. */
export async function findMatchingRoute(
  { storage }: Pick<Services, 'storage'>,
  recording: Recording,
): Promise<Route | null> {
  for (const route of await selectCandidateRoutes(await storage.routes.listRecords(), recording)) {
    const geometry = await storage.routes.readTrack(route.id).catch(() => null);
    if (!geometry) continue;
    const indexedRoute = await runInSlices(indexRoute(geometry));
    if (await runInSlices(matchRecording(indexedRoute, recording))) return route;
  }
  return null;
}
