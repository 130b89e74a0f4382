import { useQuery } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';
import { buildRideScene } from '@/domain/ride-scene/build-ride-scene';
import { evaluateStart } from '@/domain/verdict/evaluate-start';
import { runInSlices } from '@/services/scheduling/run-in-slices';

import { loadPreparedRoute } from './load-prepared-route';
import { useScoresKey } from './use-scores-key';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

/** The verdict and the drawing of one start, for Home's hero. */
export function useRidePreview(route: Route, startAt: number) {
  const services = useServices();
  const { profile } = useSettings();
  const getScoresKey = useScoresKey();
  return useQuery({
    queryKey: [...getScoresKey(route), { previewStartAt: startAt }],
    queryFn: async ({ signal }) => {
      const prepared = await loadPreparedRoute(services, route, profile, { signal });
      if (!prepared) return null;
      const evaluation = await runInSlices(evaluateStart(prepared, startAt), { signal });
      if (!evaluation) return null;
      return { verdict: evaluation.verdict, scene: buildRideScene(prepared, evaluation) };
    },
    structuralSharing: false,
  });
}
