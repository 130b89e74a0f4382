import { useRoutes } from '@/hooks/routes/use-routes';

import { AddRouteHeaderButton } from './add-route-header-button';
import { EmptyRouteList } from './empty-route-list';
import { RouteList } from './route-list';
import { UnreadableRecordsBanner } from './unreadable-records-banner';
import { Screen } from '../ui/screen';

export function RoutesScreen() {
  const { data: routes, status, refetch } = useRoutes();
  return (
    <>
      <AddRouteHeaderButton />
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
