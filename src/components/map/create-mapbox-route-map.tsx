import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';

import type { RouteMapProps } from '@/domain/wind-map/wind-map';
import { useIsOnline } from '@/hooks/network/use-is-online';

import { MapboxMap } from './mapbox-map';

async function initializeMapbox(accessToken: string) {
  await setAccessToken(accessToken);
  // On Android this call constructs a map view, which needs the token.
  setTelemetryEnabled(false);
  return true;
}

/** `Services.RouteMap` on a phone. The SDK starts with the first map, with its telemetry off. */
export function createMapboxRouteMap(accessToken: string): ComponentType<RouteMapProps> {
  return function MapboxRouteMap(props) {
    const isOnline = useIsOnline();
    const { isSuccess } = useQuery({
      queryKey: ['mapbox-initialization'],
      queryFn: () => initializeMapbox(accessToken),
      gcTime: Infinity,
    });
    // The key gives a style that failed offline another attempt on reconnection.
    return isSuccess && <MapboxMap key={String(isOnline)} {...props} />;
  };
}
