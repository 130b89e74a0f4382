import { queryOptions } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';
import type { TaskPriority } from '@/services/scheduling/run-in-slices';

import { scoreStoredRoute } from './score-stored-route';
import { useScoresKey } from './use-scores-key';
import { useSettings } from '../settings/use-settings';
import { useServices } from '../use-services';

/** Returns a function that builds the query for a route's scores at consecutive starts. */
export function useScoresQuery(priority: TaskPriority) {
  const services = useServices();
  const { profile } = useSettings();
  const getScoresKey = useScoresKey();
  return (route: Route, starts: number[]) =>
    queryOptions({
      queryKey: [...getScoresKey(route), { firstStartAt: starts[0], startCount: starts.length }],
      queryFn: ({ signal }) =>
        scoreStoredRoute(services, { route, profile, starts, priority, signal }),
      structuralSharing: false,
    });
}
