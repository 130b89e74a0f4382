import type { Route } from '@/domain/library/route';
import { prepareRoute } from '@/domain/pacing/prepare-route';
import type { PreparedRoute } from '@/domain/pacing/prepared-route';
import type { RiderProfile } from '@/domain/pacing/rider-profile';
import { runInSlices, type SchedulingOptions } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

import { loadRouteInputs } from '../routes/load-route-inputs';

/** Null when the route has no stored track or no stored forecast. */
export async function loadPreparedRoute(
  services: Pick<Services, 'storage'>,
  route: Route,
  profile: RiderProfile,
  options: SchedulingOptions,
): Promise<PreparedRoute | null> {
  const inputs = await loadRouteInputs(services, route, profile, options.priority);
  return inputs?.forecast ? runInSlices(prepareRoute(inputs), options) : null;
}
