import { Camera, type CameraStop, MapView, StyleURL } from '@rnmapbox/maps';
import { useRef } from 'react';

import type { RouteMapProps } from '@/domain/wind-map/wind-map';

import { MAP_PADDING } from './map-styles';
import { MapboxMarkerLayers } from './mapbox-marker-layers';
import { MapboxTrackLayers } from './mapbox-track-layers';
import { useMapLoading } from './use-map-loading';
import { useTheme } from '../ui/use-theme';

const MAX_ZOOM_LEVEL = 17;
const CAMERA_PADDING = {
  paddingTop: MAP_PADDING,
  paddingRight: MAP_PADDING,
  paddingBottom: MAP_PADDING,
  paddingLeft: MAP_PADDING,
};

/** Layers belong to a loaded style, and this one loads without a network. */
function createBlankStyle(color: string): string {
  const background = { id: 'background', type: 'background', paint: { 'background-color': color } };
  return JSON.stringify({ version: 8, sources: {}, layers: [background] });
}

export function MapboxMap({ windMap, isInteractive = false, onSnapshot }: RouteMapProps) {
  const { colors, scheme } = useTheme();
  const cameraRef = useRef<Camera>(null);
  const camera: CameraStop = {
    bounds: windMap.bounds,
    padding: CAMERA_PADDING,
    animationMode: 'none',
    animationDuration: 0,
  };
  const { hasStyleFailed, mapProps } = useMapLoading({
    onSnapshot,
    // Android loses the initial latitude with an uncached style: rnmapbox/maps#4273.
    onStyleLoad: () => cameraRef.current?.setCamera(camera),
  });
  const styleUrl = scheme === 'dark' ? StyleURL.Dark : StyleURL.Light;
  return (
    <MapView
      {...mapProps}
      style={{ flex: 1 }}
      styleURL={hasStyleFailed ? undefined : styleUrl}
      styleJSON={hasStyleFailed ? createBlankStyle(colors.inset) : undefined}
      projection="mercator"
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      // An Android SurfaceView ignores its parent's rounded corners and lags behind a scroll.
      surfaceView={false}
    >
      <Camera {...camera} ref={cameraRef} defaultSettings={camera} maxZoomLevel={MAX_ZOOM_LEVEL} />
      <MapboxTrackLayers windMap={windMap} />
      <MapboxMarkerLayers markers={windMap.markers} />
    </MapView>
  );
}
