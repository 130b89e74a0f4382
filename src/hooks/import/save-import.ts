import type { Route } from '@/domain/library/route';
import type { Recording } from '@/domain/ride/recording';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import type { Storage } from '@/services/storage/storage';

export interface ImportRequest {
  name: string;
  recording: Recording | null;
  /** The geometry of a new route, or a saved route to which only the ride is added. */
  target: { geometry: RouteGeometry } | { route: Route };
}

/** The same ride often arrives twice, as the device's FIT file and as a GPX export of it. */
async function saveRideOnce(storage: Storage, routeId: string, { name, recording }: ImportRequest) {
  if (!recording) return;
  const rides = await storage.rides.listRecords();
  const isSaved = rides.some(
    ({ source, startedAt, elapsedTimeS }) =>
      source === 'file' &&
      startedAt === recording.startedAt &&
      elapsedTimeS === recording.elapsedTimeS,
  );
  if (!isSaved) await storage.rides.addRide({ name, recording, routeId });
}

/** Resolves to the route that was added, or that the ride was added to. */
export async function saveImport(storage: Storage, request: ImportRequest): Promise<Route> {
  const { name, target } = request;
  if ('route' in target) {
    await saveRideOnce(storage, target.route.id, request);
    return target.route;
  }

  const route = await storage.routes.addRoute({ name, geometry: target.geometry });
  try {
    await saveRideOnce(storage, route.id, request);
  } catch (error) {
    // Rolled back, so that another attempt does not add the route twice.
    await storage.routes.deleteRecords([route.id]);
    throw error;
  }
  return route;
}
