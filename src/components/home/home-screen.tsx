import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';

import { selectRecentRoutes } from '@/domain/library/recent-routes';
import { useForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useRoutes } from '@/hooks/routes/use-routes';

import { HomeBanners } from './home-banners';
import { HomeHeader } from './home-header';
import { RouteRow } from '../route-row/route-row';
import { AddRouteHeaderButton } from '../routes/add-route-header-button';
import { EmptyRouteList } from '../routes/empty-route-list';

/** One list serves every state, because the iOS large title follows the first scroll view only. */
export function HomeScreen() {
  const { data: routes = [], status, refetch } = useRoutes();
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
    <>
      <AddRouteHeaderButton />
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
          routes.length > 0 ? (
            <HomeHeader recentRoutes={recentRoutes} routeCount={routes.length} refresh={refresh} />
          ) : null
        }
        ListEmptyComponent={
          <View className="gap-3">
            <HomeBanners />
            <EmptyRouteList status={status} onRetry={() => void refetch()} />
          </View>
        }
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 12 }}
        contentInsetAdjustmentBehavior="automatic"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isPulled}
        onRefresh={() => void refreshOnPull()}
      />
    </>
  );
}
