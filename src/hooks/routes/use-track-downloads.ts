import { skipToken, useQuery } from '@tanstack/react-query';

import type { LibraryRecord } from '@/domain/library/library-record';
import type { Route } from '@/domain/library/route';

import { useRides } from '../rides/use-rides';
import { useServices } from '../use-services';

function useTrackDownload(
  record: LibraryRecord | null | undefined,
  loadTrack: (id: string) => Promise<unknown>,
) {
  return useQuery({
    queryKey: ['track-download', record?.id],
    // The track goes to storage, not to the query cache.
    queryFn: record?.track === null ? () => loadTrack(record.id).then(() => null) : skipToken,
    staleTime: 0,
    gcTime: 0,
    retryOnMount: false,
    refetchOnReconnect: true,
  });
}

/** Downloads the missing tracks of `route` and its pacing ride. Returns the route's query. */
export function useTrackDownloads(route: Route | null | undefined) {
  const { storage, trackDownloader } = useServices();
  const pacingRide = useRides().data?.find(({ id }) => id === route?.pacingRideId);
  useTrackDownload(pacingRide, (id) =>
    storage.rides.loadTrack(id, trackDownloader.downloadRecording),
  );
  return useTrackDownload(route, (id) =>
    storage.routes.loadTrack(id, trackDownloader.downloadRouteGeometry),
  );
}
