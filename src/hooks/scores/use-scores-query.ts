import { queryOptions } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import type { Route } from '@/domain/library/route';
import type { TaskPriority } from '@/services/scheduling/run-in-slices';

import { scoreStoredRoute } from './score-stored-route';
import { useRouteInputsKey } from '../routes/use-route-inputs-key';
import { useServices } from '../use-services';

/** Returns a function that builds the query for a route's scores at some starts. */
export function useScoresQuery() {
  const services = useServices();
  const getInputsKey = useRouteInputsKey();
  return (route: Route, starts: number[], priority: TaskPriority) =>
    queryOptions({
      queryKey: ['scores', route.id, getInputsKey(route), starts[0], starts.length],
      queryFn: ({ signal }) => scoreStoredRoute(services, route.id, starts, { priority, signal }),
      // A forecast is replaced after an hour, and its scores with it.
      gcTime: millisecondsInHour,
      structuralSharing: false,
    });
}
