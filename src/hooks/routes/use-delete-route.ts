import { useMutation, useMutationState } from '@tanstack/react-query';
import { attemptAsync, delay } from 'es-toolkit';

import { useServices } from '../use-services';

const DELETE_ROUTE_MUTATION_KEY = ['delete-route'];

interface RouteDeletion {
  routeId: string;
  /** Aborting it within `undoPeriodMilliseconds` keeps the route. */
  undoSignal: AbortSignal;
  undoPeriodMilliseconds: number;
}

/** Hides a route from every list at once, and deletes it when its undo period ends. */
export function useDeleteRoute() {
  const { storage } = useServices();
  return useMutation({
    mutationKey: DELETE_ROUTE_MUTATION_KEY,
    mutationFn: async ({ routeId, undoSignal, undoPeriodMilliseconds }: RouteDeletion) => {
      await attemptAsync(() => delay(undoPeriodMilliseconds, { signal: undoSignal }));
      if (!undoSignal.aborted) await storage.routes.deleteRoute(routeId);
    },
  });
}

export function useRouteIdsPendingDeletion(): string[] {
  return useMutationState({
    filters: { mutationKey: DELETE_ROUTE_MUTATION_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as RouteDeletion).routeId,
  });
}
