import type { MapView } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { RouteMapProps } from '@/domain/wind-map/wind-map';

/** On a stalled connection Mapbox reports neither success nor an error. */
export const MAP_LOAD_TIMEOUT_MILLISECONDS = 8000;

interface MapLoadingCallbacks extends Pick<RouteMapProps, 'onSnapshot'> {
  onStyleLoad: () => void;
}

/** Follows a map's load events, to detect a failed style and to settle `onSnapshot` once. */
export function useMapLoading({ onSnapshot, onStyleLoad }: MapLoadingCallbacks) {
  const mapRef = useRef<MapView>(null);
  const isStyleLoadedRef = useRef(false);
  const isSnapshotSettledRef = useRef(false);
  const [hasStyleFailed, setHasStyleFailed] = useState(false);

  const settleSnapshot = (uri: string | null) => {
    if (isSnapshotSettledRef.current) return;
    isSnapshotSettledRef.current = true;
    onSnapshot?.(uri);
  };
  const handleFailure = () => {
    // Once the style has loaded, an error concerns a tile, and the track is drawn regardless.
    if (!isStyleLoadedRef.current) setHasStyleFailed(true);
    settleSnapshot(null);
  };

  const handleTimeout = useEffectEvent(handleFailure);
  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), MAP_LOAD_TIMEOUT_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  const mapProps = {
    ref: mapRef,
    onMapLoadingError: handleFailure,
    onDidFinishLoadingStyle: () => {
      isStyleLoadedRef.current = true;
      onStyleLoad();
    },
    // Neither native view emits onDidFinishRenderingMapFully.
    onMapIdle: () => {
      if (!onSnapshot || !isStyleLoadedRef.current || isSnapshotSettledRef.current) return;
      // A data URI. With `writeToDisk`, iOS leaves each snapshot in the backed-up Documents directory.
      mapRef.current?.takeSnap(false).then(settleSnapshot, () => settleSnapshot(null));
    },
  };
  return { hasStyleFailed, mapProps };
}
