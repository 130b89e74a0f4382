import { CircleLayer, type CircleLayerStyle, ShapeSource } from '@rnmapbox/maps';
import { use } from 'react';

import type { ThemeColors } from '@/constants/theme';
import { MARKER_KINDS, type WindMap } from '@/domain/wind-map/wind-map';

import { MapCursorContext } from './map-cursor-context';
import { MARKER_STYLES } from './map-styles';
import { useTheme } from '../ui/use-theme';

function getCircleStyle(kind: keyof typeof MARKER_STYLES, colors: ThemeColors): CircleLayerStyle {
  const { radius, fill, fillOpacity, stroke, strokeWidth } = MARKER_STYLES[kind];
  return {
    // Mapbox draws the stroke outside the radius.
    circleRadius: radius - strokeWidth / 2,
    circleColor: colors[fill],
    circleOpacity: fillOpacity,
    circleStrokeColor: colors[stroke],
    circleStrokeWidth: strokeWidth,
  };
}

function CursorLayer() {
  const { colors } = useTheme();
  const cursor = use(MapCursorContext);
  if (!cursor) return null;
  return (
    <ShapeSource id="cursor" shape={{ type: 'Point', coordinates: [cursor.lon, cursor.lat] }}>
      <CircleLayer id="cursor-marker" style={getCircleStyle('cursor', colors)} />
    </ShapeSource>
  );
}

export function MapboxMarkerLayers({ markers }: Pick<WindMap, 'markers'>) {
  const { colors } = useTheme();
  return (
    <>
      <ShapeSource id="markers" shape={markers}>
        {MARKER_KINDS.map((kind) => (
          <CircleLayer
            key={kind}
            id={`${kind}-marker`}
            filter={['==', ['get', 'kind'], kind]}
            style={getCircleStyle(kind, colors)}
          />
        ))}
      </ShapeSource>
      <CursorLayer />
    </>
  );
}
