import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import {
  computeRouteDetail,
  prepareRouteDetail,
  type RouteDetail,
} from '@/domain/route-detail/compute-route-detail';
import { runInSlices } from '@/services/scheduling/run-in-slices';

import { CALCULATION_OPTIONS } from '../query/calculation-options';
import type { ReadyRouteInputs } from '../routes/use-route-inputs';

interface RouteDetailState {
  /** The previous result stays until the next is ready. Null without a forecast for the ride. */
  detail: RouteDetail | null;
  isComputing: boolean;
}

export function useRouteDetail(
  { route, inputs, inputsKey }: ReadyRouteInputs,
  startAt: number,
): RouteDetailState {
  const { data: prepared } = useQuery({
    ...CALCULATION_OPTIONS,
    queryKey: ['prepared-route-detail', route.id, inputsKey],
    queryFn: ({ signal }) => runInSlices(prepareRouteDetail(inputs), { signal }),
  });
  const { data, isPending, isPlaceholderData } = useQuery({
    ...CALCULATION_OPTIONS,
    queryKey: ['route-detail', route.id, inputsKey, startAt],
    queryFn: prepared
      ? ({ signal }) => runInSlices(computeRouteDetail(prepared, startAt), { signal })
      : skipToken,
    placeholderData: keepPreviousData,
  });
  return { detail: data ?? null, isComputing: isPending || isPlaceholderData };
}
