import { runToCompletion } from '@/domain/incremental-task';
import { buildRouteGeometry } from '@/domain/route/build-route-geometry';
import { projectToPlane } from '@/domain/route/projection';
import { appendReturnLeg } from '@/domain/route/route-direction';
import type { TrackPoint } from '@/domain/route/route-geometry';
import type { Storage } from '@/services/storage/storage';

import { SAMPLE_ROUTES, type SampleRoute } from './sample-routes';
import { connectJunctions, POINTS_PER_ROAD } from '../fixtures/road-path';
import { unprojectFromPlane } from '../fixtures/tracks';

function generateSampleTrack({ waypoints, bendRatio }: SampleRoute): TrackPoint[] {
  const origin = { lat: waypoints[0][0], lon: waypoints[0][1] };
  const junctions = waypoints.map(([lat, lon]) => projectToPlane({ lat, lon }, origin));
  const elevationsM = waypoints.map((waypoint) => waypoint[2]);

  return connectJunctions(junctions, { seed: 1, bendRatio }).map((point, index) => {
    const [fromM = 0, toM = fromM] = elevationsM.slice(Math.floor(index / POINTS_PER_ROAD));
    const fraction = (index % POINTS_PER_ROAD) / POINTS_PER_ROAD;
    return {
      ...unprojectFromPlane(point, origin),
      elevationM: fromM + (toM - fromM) * fraction,
      time: null,
    };
  });
}

export async function saveSampleRoutes(storage: Storage): Promise<void> {
  for (const sample of SAMPLE_ROUTES) {
    const geometry = runToCompletion(buildRouteGeometry(generateSampleTrack(sample)));
    await storage.routes.addRoute({
      name: sample.name,
      geometry: sample.isOutAndBack ? appendReturnLeg(geometry) : geometry,
    });
  }
}
