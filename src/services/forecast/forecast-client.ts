import type { RouteForecast } from '@/domain/forecast/route-forecast';
import type { Position } from '@/domain/route/route-geometry';

import type { TaskPriority } from '../scheduling/run-in-slices';

export const FORECAST_TIMEOUT_MILLISECONDS = 10_000;

export interface ForecastClient {
  /** Resolves with a forecast for every one of `locations`, or rejects. */
  fetchForecast: (locations: Position[], priority?: TaskPriority) => Promise<RouteForecast>;
}
