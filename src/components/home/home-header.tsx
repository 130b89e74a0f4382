import { View } from 'react-native';

import { getOldestFetchedAt } from '@/domain/library/forecast-refresh';
import type { Route } from '@/domain/library/route';
import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';

import { BestRide } from './best-ride';
import { HomeBanners } from './home-banners';
import { WeatherAttribution } from '../attribution/weather-attribution';
import { ForecastAgeBanner } from '../forecast/forecast-age-banner';
import { Text } from '../ui/text';

interface HomeHeaderProps {
  recentRoutes: Route[];
  routeCount: number;
  refresh: ForecastRefresh;
}

export function HomeHeader({ recentRoutes, routeCount, refresh }: HomeHeaderProps) {
  return (
    <View className="gap-3 pb-3">
      <ForecastAgeBanner fetchedAt={getOldestFetchedAt(recentRoutes)} refresh={refresh} />
      <HomeBanners />
      <View>
        <BestRide routes={recentRoutes} refresh={refresh} />
        {recentRoutes.length > 0 && routeCount > recentRoutes.length && (
          <Text variant="small" color="muted" className="pt-3">
            Chosen from the {recentRoutes.length} most recently used of your {routeCount} routes.
          </Text>
        )}
        <WeatherAttribution />
      </View>
      <Text variant="heading" role="heading">
        Next 48 hours
      </Text>
    </View>
  );
}
