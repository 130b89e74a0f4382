import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { type ReadyRouteInputs, useRouteInputs } from '@/hooks/routes/use-route-inputs';

import { RouteLoadError } from './route-load-error';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';
import { Screen } from '../ui/screen';

interface RouteInputsGateProps {
  routeId: string;
  children: (routeInputs: ReadyRouteInputs) => ReactNode;
}

/** The loading, missing and error states of a screen about one route. */
export function RouteInputsGate({ routeId, children }: RouteInputsGateProps) {
  const router = useRouter();
  const state = useRouteInputs(routeId);
  if (state.status === 'ready') return <>{children(state)}</>;
  return (
    <Screen>
      {state.status === 'loading' && <LoadingState label="Opening the route" />}
      {state.status === 'error' && <RouteLoadError {...state} />}
      {state.status === 'not-found' && (
        <EmptyState
          icon="route"
          title="This route is gone"
          message="It was deleted, or it came from a connected platform and has expired."
        >
          <Button label="See your routes" onPress={() => router.dismissTo('/routes')} />
        </EmptyState>
      )}
    </Screen>
  );
}
