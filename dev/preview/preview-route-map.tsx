import type { Feature, LineString } from 'geojson';
import { use, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import simplify from 'simplify-js';

import { MapCursorContext } from '@/components/map/map-cursor-context';
import { MapMarker } from '@/components/map/map-marker';
import { MAP_PADDING, TRACK_STYLE } from '@/components/map/map-styles';
import { DirectionArrows } from '@/components/route-art/direction-arrows';
import { createFitTransform, formatPath, offsetPolyline } from '@/components/route-art/polyline';
import { useTheme } from '@/components/ui/use-theme';
import { type PlanePoint, projectToPlane } from '@/domain/route/projection';
import type { RouteMapProps, WindMap } from '@/domain/wind-map/wind-map';

const SIMPLIFY_TOLERANCE = 1.5;

const WIND_COLOR_NAMES = {
  tailwind: 'tailwind',
  headwind: 'headwind',
  neutral: 'neutralWind',
} as const;

type Projection = (coordinate: number[]) => PlanePoint;

const getPosition = ([lon = 0, lat = 0]: number[]) => ({ lon, lat });

function createProjection(
  { sw, ne }: WindMap['bounds'],
  width: number,
  height: number,
): Projection {
  const projectCoordinate = (coordinate: number[]) =>
    projectToPlane(getPosition(coordinate), getPosition(sw));
  const fitToFrame = createFitTransform([sw, ne].map(projectCoordinate), {
    x: MAP_PADDING,
    y: MAP_PADDING,
    width: width - 2 * MAP_PADDING,
    height: height - 2 * MAP_PADDING,
  });
  return (coordinate) => fitToFrame(projectCoordinate(coordinate));
}

function Cursor({ project }: { project: Projection }) {
  const cursor = use(MapCursorContext);
  return cursor && <MapMarker kind="cursor" {...project([cursor.lon, cursor.lat])} />;
}

/** Draws the Mapbox component's GeoJSON as SVG, without tiles, gestures or a token. */
export function PreviewRouteMap({ windMap, onSnapshot }: RouteMapProps) {
  const { colors } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const reportNoSnapshot = useEffectEvent(() => onSnapshot?.(null));
  useEffect(() => reportNoSnapshot(), []);

  const project = createProjection(windMap.bounds, width, height);
  const projectLine = ({ geometry }: Feature<LineString>) =>
    offsetPolyline(
      simplify(geometry.coordinates.map(project), SIMPLIFY_TOLERANCE),
      TRACK_STYLE.lineOffset,
    );
  const formatLines = (features: Feature<LineString>[]) =>
    features.map((feature) => formatPath(projectLine(feature))).join('');
  const runs = windMap.windRuns.features;

  return (
    <View
      className="flex-1 overflow-hidden bg-inset"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={formatLines(windMap.crosswinds.features)}
            stroke={colors.crosswind}
            strokeOpacity={TRACK_STYLE.crosswindOpacity}
            strokeWidth={TRACK_STYLE.crosswindWidth}
          />
          <Path d={formatLines(runs)} stroke={colors.card} strokeWidth={TRACK_STYLE.casingWidth} />
          {runs.map((run, index) => (
            <Path
              key={index}
              d={formatLines([run])}
              stroke={colors[WIND_COLOR_NAMES[run.properties.wind]]}
              strokeWidth={TRACK_STYLE.lineWidth}
            />
          ))}
          {windMap.halves.features.map((half, index) => (
            <DirectionArrows key={index} points={projectLine(half)} />
          ))}
          {windMap.markers.features.map(({ geometry, properties }, index) => (
            <MapMarker key={index} kind={properties.kind} {...project(geometry.coordinates)} />
          ))}
          <Cursor project={project} />
        </G>
      </Svg>
    </View>
  );
}
