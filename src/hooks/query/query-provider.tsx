import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type ReactNode, useLayoutEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '@/services/services';

import { RIDES_QUERY_KEY } from '../rides/use-rides';
import { ROUTES_QUERY_KEY } from '../routes/use-routes';
import { invalidateScores } from '../scores/use-scores-key';
import { SETTINGS_QUERY_KEY } from '../settings/use-settings';
import { useServices } from '../use-services';

/** Most queries read storage or calculate: they work offline and stay valid until invalidated. */
function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

function subscribeToChanges(queryClient: QueryClient, { storage, networkMonitor }: Services) {
  const invalidate = (queryKey: string[]) => void queryClient.invalidateQueries({ queryKey });
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const unsubscribeFunctions = [
    networkMonitor.subscribe((isOnline) => onlineManager.setOnline(isOnline)),
    storage.routes.subscribe(() => invalidate(ROUTES_QUERY_KEY)),
    storage.rides.subscribe(() => invalidate(RIDES_QUERY_KEY)),
    storage.forecasts.subscribe((routeId) => void invalidateScores(queryClient, routeId)),
    storage.settings.subscribe(() => invalidate(SETTINGS_QUERY_KEY)),
  ];
  return () => {
    appStateSubscription.remove();
    for (const unsubscribe of unsubscribeFunctions) unsubscribe();
  };
}

/** Provides a query client that follows storage, the network and the app's foreground state. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [queryClient] = useState(createQueryClient);
  // A layout effect runs before the effects in which the children start their queries.
  useLayoutEffect(() => subscribeToChanges(queryClient, services), [queryClient, services]);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
