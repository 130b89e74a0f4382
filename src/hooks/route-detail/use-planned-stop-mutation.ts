import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import type { PlannedStop } from '@/domain/pacing/planned-stop';

import { useUpdateRoute } from '../routes/use-update-route';

function createStopId(stops: PlannedStop[]): string {
  const usedIds = new Set(stops.map(({ id }) => id));
  let sequenceNumber = stops.length;
  while (usedIds.has(String(sequenceNumber))) sequenceNumber++;
  return String(sequenceNumber);
}

/** Saves or removes one planned stop of `route`. A null `stopId` is a new stop. */
export function usePlannedStopMutation(route: Route, stopId: string | null, onSuccess: () => void) {
  const { mutate, isPending, isError } = useUpdateRoute(route.id);
  // The id is fixed, so saving twice replaces the stop instead of adding another.
  const [id] = useState(() => stopId ?? createStopId(route.plannedStops));
  const otherStops = route.plannedStops.filter((stop) => stop.id !== id);
  return {
    isPending,
    isError,
    saveStop: (stop: Omit<PlannedStop, 'id'>) =>
      mutate({ plannedStops: [...otherStops, { ...stop, id }] }, { onSuccess }),
    removeStop: () => mutate({ plannedStops: otherStops }, { onSuccess }),
  };
}
