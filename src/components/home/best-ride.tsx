import { router } from 'expo-router';
import { View } from 'react-native';

import type { Route } from '@/domain/library/route';
import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useBestRide } from '@/hooks/scores/use-best-ride';

import { BestRideCard } from './best-ride-card';
import { BestRideFrame } from './best-ride-frame';
import { Button } from '../ui/button';
import { LoadingState } from '../ui/loading-state';
import { Text } from '../ui/text';

const NO_RIDE_TEXTS = {
  'all-flagged': {
    title: 'A week for the trainer',
    message:
      'Every start has a safety warning for gusts, ice or thunder. Open a route to see where and when.',
  },
  'outside-riding-hours': {
    title: 'No ride fits your hours',
    message: 'None of your routes starts and finishes inside your riding hours this week.',
  },
  'no-forecast': {
    title: 'Waiting for a forecast',
    message:
      'Your best ride shows here once a route has one. Pull down to try again, or open a route.',
  },
};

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
  const { title, message } = NO_RIDE_TEXTS[bestRide.kind];
  return (
    <BestRideFrame>
      {isIncomplete || (isBusy && bestRide.kind === 'no-forecast') ? (
        <LoadingState label="Finding your best ride…" />
      ) : (
        <View className="gap-2 p-4">
          <Text variant="heading">{title}</Text>
          <Text color="muted">{message}</Text>
          {bestRide.kind === 'outside-riding-hours' && (
            <Button
              variant="secondary"
              label="Change riding hours"
              onPress={() => router.navigate('/riding-hours')}
            />
          )}
        </View>
      )}
    </BestRideFrame>
  );
}
