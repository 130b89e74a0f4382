import { useQuery } from '@tanstack/react-query';

import type { PlatformSource } from '@/domain/library/library-record';

import { useServices } from '../use-services';

/** False only once the server has said that it has no credentials for the platform. */
export function useIsPlatformAvailable(source: PlatformSource): boolean {
  const { checkAvailability } = useServices().connections[source];
  const { data: isAvailable = true } = useQuery({
    queryKey: ['platform-availability', source],
    queryFn: checkAvailability,
    networkMode: 'online',
    staleTime: 0,
  });
  return isAvailable;
}
