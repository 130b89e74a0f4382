import { useMutation } from '@tanstack/react-query';

import type { RouteChanges } from '@/domain/library/route';

import { useServices } from '../use-services';

export function useUpdateRoute(routeId: string) {
  const { storage } = useServices();
  return useMutation({
    mutationFn: (changes: RouteChanges) => storage.routes.updateRoute(routeId, changes),
  });
}
