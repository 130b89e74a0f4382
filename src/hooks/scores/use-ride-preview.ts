import { useQuery } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';
import { buildRideScene } from '@/domain/ride-scene/build-ride-scene';
import { buildEvaluation } from '@/domain/verdict/evaluate-start';
import { runInSlices } from '@/services/scheduling/run-in-slices';

import { loadPreparedRoute } from './load-prepared-route';
import { useRouteInputsKey } from '../routes/use-route-inputs-key';
import { useServices } from '../use-services';

/** The verdict and the drawing of one start, for Home's hero. */
export function useRidePreview(route: Route, startAt: number) {
  const services = useServices();
  const getInputsKey = useRouteInputsKey();
  return useQuery({
    queryKey: ['ride-preview', route.id, getInputsKey(route), startAt],
    queryFn: async ({ signal }) => {
      const preparedRoute = await loadPreparedRoute(services, route.id, { signal });
      const evaluation =
        preparedRoute && (await runInSlices(buildEvaluation(preparedRoute, startAt), { signal }));
      return (
        evaluation && {
          verdict: evaluation.verdict,
          scene: buildRideScene(preparedRoute, evaluation),
        }
      );
    },
    structuralSharing: false,
  });
}
