import type { Route } from '@/domain/library/route';
import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useBestRide } from '@/hooks/scores/use-best-ride';

import { BestRideCard } from './best-ride-card';
import { BestRideSkeleton } from './best-ride-skeleton';
import { NoBestRide } from './no-best-ride';

export function BestRide({ routes, refresh }: { routes: Route[]; refresh: ForecastRefresh }) {
  const { bestRide, isScoring, scoredRouteCount } = useBestRide(routes);
  const isBusy = isScoring || refresh.isRefreshing;
  const isIncomplete = isBusy && scoredRouteCount < routes.length;
  if (bestRide.kind === 'found') {
    const progress = isIncomplete ? `${scoredRouteCount} of ${routes.length} checked` : undefined;
    return (
      <BestRideCard route={bestRide.route.record} summary={bestRide.summary} progress={progress} />
    );
  }
  if (isIncomplete || (isBusy && bestRide.kind === 'no-forecast')) return <BestRideSkeleton />;
  return <NoBestRide reason={bestRide.kind} />;
}
