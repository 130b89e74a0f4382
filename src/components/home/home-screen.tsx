import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { selectRecentRoutes } from '@/domain/library/recent-routes';
import type { Route } from '@/domain/library/route';
import { useForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useRoutes } from '@/hooks/routes/use-routes';

import { HomeHeader } from './home-header';
import { ReconnectBanners } from './reconnect-banners';
import { RouteRow } from '../route-row/route-row';
import { EmptyRouteList } from '../routes/empty-route-list';
import { Screen } from '../ui/screen';

function HomeList({ routes }: { routes: Route[] }) {
  const recentRoutes = selectRecentRoutes(routes);
  const refresh = useForecastRefresh(recentRoutes);
  // Only a pull shows the spinner; an automatic refresh does not move the list.
  const [isPulled, setIsPulled] = useState(false);
  const refreshOnPull = async () => {
    setIsPulled(true);
    await refresh.refresh();
    setIsPulled(false);
  };
  return (
    <FlashList
      testID="home-list"
      data={routes}
      keyExtractor={(route) => route.id}
      renderItem={({ item }) => (
        <View className="pb-3">
          <RouteRow route={item} />
        </View>
      )}
      ListHeaderComponent={
        <HomeHeader recentRoutes={recentRoutes} routeCount={routes.length} refresh={refresh} />
      }
      contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
      contentInsetAdjustmentBehavior="automatic"
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isPulled}
      onRefresh={() => void refreshOnPull()}
    />
  );
}

export function HomeScreen() {
  const { data: routes, status, refetch } = useRoutes();
  if (routes?.length) return <HomeList routes={routes} />;
  return (
    <Screen>
      <ReconnectBanners />
      <EmptyRouteList status={status} onRetry={() => void refetch()} />
    </Screen>
  );
}
