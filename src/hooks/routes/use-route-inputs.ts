import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Route } from '@/domain/library/route';
import type { StoredRouteInputs } from '@/domain/library/route-inputs';

import { loadRouteInputs } from './load-route-inputs';
import { useRoute } from './use-route';
import { useRouteInputsKey } from './use-route-inputs-key';
import { useTrackDownloads } from './use-track-downloads';
import { useUpdateRoute } from './use-update-route';
import { type ForecastRefresh, useForecastRefresh } from '../forecast/use-forecast-refresh';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

export interface ReadyRouteInputs {
  status: 'ready';
  route: Route;
  inputs: StoredRouteInputs;
  /** Identifies `inputs`, for the key of a query that calculates from them. */
  inputsKey: unknown;
  forecastRefresh: ForecastRefresh;
}

export type RouteInputsState =
  | { status: 'loading' }
  | { status: 'not-found' }
  | { status: 'error'; route: Route | null; error: Error; retry: () => void }
  | ReadyRouteInputs;

function useStoredInputs(routeId: string, route: Route | null | undefined) {
  const services = useServices();
  const { profile } = useSettings();
  const getInputsKey = useRouteInputsKey();
  const inputsKey = route && getInputsKey(route);
  return useQuery({
    queryKey: ['route-inputs', routeId, inputsKey],
    queryFn: route?.track
      ? async () => ({ inputsKey, inputs: await loadRouteInputs(services, route, profile) })
      : skipToken,
    // The screen keeps its content while a new forecast or a changed stop is read.
    placeholderData: (data, query) => (query?.queryKey[1] === routeId ? data : undefined),
    // Tracks and forecasts are large, so they stay in memory only while a screen shows them.
    gcTime: 0,
    structuralSharing: false,
  });
}

/** The engine's inputs for an opened route. Fetches what is missing or stale, and marks it used. */
export function useRouteInputs(routeId: string): RouteInputsState {
  const { clock } = useServices();
  const routeQuery = useRoute(routeId);
  const route = routeQuery.data;
  const downloadQuery = useTrackDownloads(route);
  const inputsQuery = useStoredInputs(routeId, route);
  const refresh = useForecastRefresh(route ? [route] : [], 'immediate');
  const { mutate: updateRoute } = useUpdateRoute(routeId);
  useEffect(() => updateRoute({ lastUsedAt: clock.now() }), [routeId, updateRoute, clock]);

  if (route === null) return { status: 'not-found' };
  for (const { error, refetch } of [routeQuery, route?.track ? inputsQuery : downloadQuery]) {
    if (error) return { status: 'error', route: route ?? null, error, retry: () => void refetch() };
  }
  const { inputs, inputsKey } = inputsQuery.data ?? {};
  if (!route || !inputs) return { status: 'loading' };
  const isReadingFirstForecast = route.forecast !== null && inputs.forecast === null;
  const forecastRefresh = {
    ...refresh,
    isRefreshing: refresh.isRefreshing || isReadingFirstForecast,
  };
  return { status: 'ready', route, inputs, inputsKey, forecastRefresh };
}
