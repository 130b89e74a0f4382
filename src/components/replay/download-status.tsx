import { router } from 'expo-router';

import type { RecordingDownloads } from '@/hooks/rides/use-recording-downloads';
import { describePlatformError } from '@/utils/connection/describe-platform-error';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { LoadingState } from '../ui/loading-state';

const PLATFORM_NAME = PLATFORM_NAMES.activity;

/** Stands in for the platform rides that may match the route but are not downloaded. */
export function DownloadStatus({ downloads }: { downloads: RecordingDownloads }) {
  const { isDownloading, errorCode, retry, downloadMore } = downloads;
  if (isDownloading) return <LoadingState label={`Loading your rides from ${PLATFORM_NAME}…`} />;
  if (errorCode === null) {
    return <Button variant="secondary" label="Load older rides" onPress={downloadMore} />;
  }
  const needsAuthorization = errorCode === 'authorization-expired' || errorCode === 'missing-scope';
  return (
    <Banner
      tone="warning"
      message={describePlatformError(errorCode, 'activity')}
      action={
        needsAuthorization
          ? { label: 'Reconnect', onPress: () => router.navigate('/connections') }
          : { label: 'Retry', onPress: retry }
      }
    />
  );
}
