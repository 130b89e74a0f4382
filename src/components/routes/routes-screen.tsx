import { router, Stack } from 'expo-router';

import { useRoutes } from '@/hooks/routes/use-routes';

import { EmptyRouteList } from './empty-route-list';
import { RouteList } from './route-list';
import { UnreadableRecordsBanner } from './unreadable-records-banner';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';

const SCREEN_OPTIONS = {
  headerRight: () => (
    <IconButton icon="add" label="Add a route" onPress={() => router.navigate('/import')} />
  ),
};

export function RoutesScreen() {
  const { data: routes, status, refetch } = useRoutes();
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      {routes?.length ? (
        <RouteList routes={routes} />
      ) : (
        <Screen>
          <UnreadableRecordsBanner />
          <EmptyRouteList status={status} onRetry={() => void refetch()} />
        </Screen>
      )}
    </>
  );
}
