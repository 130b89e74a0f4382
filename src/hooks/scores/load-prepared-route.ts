import { prepareRoute } from '@/domain/pacing/prepare-route';
import type { PreparedRoute } from '@/domain/pacing/prepared-route';
import { runInSlices, type SchedulingOptions } from '@/services/scheduling/run-in-slices';
import type { Services } from '@/services/services';

import { loadRouteInputs } from '../routes/load-route-inputs';

/** Null when the route has no stored track or no stored forecast. */
export async function loadPreparedRoute(
  services: Pick<Services, 'storage'>,
  routeId: string,
  options: SchedulingOptions,
): Promise<PreparedRoute | null> {
  const inputs = await loadRouteInputs(services, routeId, options);
  if (!inputs?.forecast) return null;
  return runInSlices(prepareRoute({ ...inputs, forecast: inputs.forecast }), options);
}
