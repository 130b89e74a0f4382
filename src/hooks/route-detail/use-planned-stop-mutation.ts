import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import type { PlannedStop } from '@/domain/pacing/planned-stop';

import { useUpdateRoute } from '../routes/use-update-route';
import { useServices } from '../use-services';

/** Saves or removes one planned stop of `route`. A null `stopId` is a new stop. */
export function usePlannedStopMutation(route: Route, stopId: string | null, onSuccess: () => void) {
  const { generateId } = useServices();
  const { mutate, isPending, isError } = useUpdateRoute(route.id);
  // The id is fixed, so saving twice replaces the stop instead of adding another.
  const [id] = useState(() => stopId ?? generateId());
  const otherStops = route.plannedStops.filter((stop) => stop.id !== id);
  return {
    isPending,
    isError,
    saveStop: (stop: Omit<PlannedStop, 'id'>) =>
      mutate({ plannedStops: [...otherStops, { ...stop, id }] }, { onSuccess }),
    removeStop: () => mutate({ plannedStops: otherStops }, { onSuccess }),
  };
}
