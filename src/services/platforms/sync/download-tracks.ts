import { invariant } from 'es-toolkit';

import { getPlatformErrorCode, PlatformError } from '@/domain/connection/platform-error';
import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';
import { buildRecording } from '@/domain/ride/build-recording';
import type { Recording } from '@/domain/ride/recording';
import { buildRouteGeometry } from '@/domain/route/build-route-geometry';
import type { RouteGeometry } from '@/domain/route/route-geometry';

import { runInSlices } from '../../scheduling/run-in-slices';
import type { PlatformContext } from '../platform-context';
import type { PlatformClient } from '../platform-gateway';

/** Deletes `route` before it rejects if the platform no longer has it or it is not for cycling. */
export async function downloadRouteGeometry(
  { storage }: PlatformContext,
  client: PlatformClient,
  { id, externalId }: Route,
): Promise<RouteGeometry> {
  invariant(externalId !== null, `Route ${id} has no externalId.`);
  try {
    return await runInSlices(buildRouteGeometry(await client.routes.fetchTrack(externalId)));
  } catch (error) {
    const code = getPlatformErrorCode(error);
    if (code === 'not-found') await storage.routes.deleteRecords([id]);
    // The platform still lists this route, and deleteRoute keeps a sync from restoring it.
    if (code === 'not-cycling') await storage.routes.deleteRoute(id);
    throw error;
  }
}

/** Deletes `ride` before it rejects if the platform no longer has a track for it. */
export async function downloadRecording(
  { storage }: PlatformContext,
  client: PlatformClient,
  { id, externalId, startedAt }: Ride,
): Promise<Recording> {
  invariant(client.rides && externalId !== null, `Ride ${id} is not from a platform with rides.`);
  try {
    const recording = await runInSlices(buildRecording(await client.rides.fetchTrack(externalId)));
    if (!recording) throw new PlatformError('not-found', 'The streams have no movement.');
    return { ...recording, startedAt: startedAt + recording.startedAt };
  } catch (error) {
    if (getPlatformErrorCode(error) === 'not-found') await storage.rides.deleteRecords([id]);
    throw error;
  }
}
