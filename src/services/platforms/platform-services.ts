import { invariant, mapValues } from 'es-toolkit';

import type { LibraryRecord, PlatformSource } from '@/domain/library/library-record';

import { createPlatformConnection, type PlatformConnection } from './platform-connection';
import type { SharedDependencies } from './platform-context';
import type { PlatformGateway } from './platform-gateway';
import type { TrackDownloader } from '../storage/track-downloader';

export interface PlatformServices {
  connections: Record<PlatformSource, PlatformConnection>;
  trackDownloader: TrackDownloader;
}

export function createPlatformServices({
  gateways,
  ...dependencies
}: SharedDependencies & { gateways: Record<PlatformSource, PlatformGateway> }): PlatformServices {
  const connections = mapValues(gateways, (gateway, source) =>
    createPlatformConnection({ ...dependencies, source, gateway }),
  );

  function getConnection({ id, source }: LibraryRecord) {
    invariant(source !== 'file', `Record ${id} has source "file", so it has no platform.`);
    return connections[source];
  }

  return {
    connections,
    trackDownloader: {
      downloadRouteGeometry: (route) => getConnection(route).downloadRouteGeometry(route),
      downloadRecording: (ride) => getConnection(ride).downloadRecording(ride),
    },
  };
}
