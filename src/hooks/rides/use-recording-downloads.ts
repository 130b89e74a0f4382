import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { getPlatformErrorCode } from '@/domain/connection/platform-error';
import type { Ride } from '@/domain/library/ride';

import { useIsOnline } from '../network/use-is-online';
import { useServices } from '../use-services';

/** Each download costs one request of a platform quota that all riders share. */
const DOWNLOAD_BATCH_SIZE = 5;

const isMissingRecording = ({ track }: Ride) => track === null;

/** Downloads the recordings of the first platform rides in `rides`, and more of them on request. */
export function useRecordingDownloads(rides: readonly Ride[]) {
  const { storage, trackDownloader } = useServices();
  const isOnline = useIsOnline();
  const [requestedCount, setRequestedCount] = useState(DOWNLOAD_BATCH_SIZE);
  const platformRides = rides.filter(({ source }) => source !== 'file');
  const requestedRides = platformRides.slice(0, requestedCount);
  const pendingRides = requestedRides.filter(isMissingRecording);

  const { error, isFetching, refetch } = useQuery({
    queryKey: ['recording-downloads', requestedRides.map(({ id }) => id)],
    queryFn: async ({ signal }) => {
      for (const { id } of pendingRides) {
        if (!signal.aborted) await storage.rides.loadTrack(id, trackDownloader.downloadRecording);
      }
      // The recordings go to storage, not to the query cache.
      return null;
    },
    enabled: isOnline && pendingRides.length > 0,
    staleTime: 0,
    gcTime: 0,
  });

  return {
    isComplete: !platformRides.some(isMissingRecording),
    isDownloading: isFetching,
    errorCode: error && getPlatformErrorCode(error),
    retry: () => void refetch(),
    downloadMore: () =>
      setRequestedCount(platformRides.findIndex(isMissingRecording) + DOWNLOAD_BATCH_SIZE),
  };
}

export type RecordingDownloads = ReturnType<typeof useRecordingDownloads>;
