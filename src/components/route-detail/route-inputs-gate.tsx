import { router, Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { type ReadyRouteInputs, useRouteInputs } from '@/hooks/routes/use-route-inputs';

import { RouteLoadError } from './route-load-error';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';
import { Screen } from '../ui/screen';
import { useTheme } from '../ui/use-theme';

function RouteNotFound() {
  const { colors } = useTheme();
  return (
    <EmptyState
      icon="route"
      title="This route is gone"
      message="It was deleted, or it came from a connected platform and has expired."
    >
      {/* A route can expire while it is open, and the header would keep its name and sky. */}
      <Stack.Screen
        options={{
          title: 'Route',
          headerRight: undefined,
          headerStyle: { backgroundColor: colors.ground },
          headerTintColor: colors.ink,
        }}
      />
      <Button label="See your routes" onPress={() => router.dismissTo('/routes')} />
    </EmptyState>
  );
}

interface RouteInputsGateProps {
  routeId: string;
  children: (routeInputs: ReadyRouteInputs) => ReactNode;
}

/** The loading, missing and error states of a screen about one route. */
export function RouteInputsGate({ routeId, children }: RouteInputsGateProps) {
  const state = useRouteInputs(routeId);
  if (state.status === 'ready') return <>{children(state)}</>;
  return (
    <Screen>
      {state.status === 'loading' && <LoadingState label="Opening the route…" />}
      {state.status === 'error' && <RouteLoadError {...state} />}
      {state.status === 'not-found' && <RouteNotFound />}
    </Screen>
  );
}
