import type { LineString } from 'geojson';

import type { WindMap } from './wind-map';
import { wrapAngleDeg } from '../route/geodesy';
import { findEdgeAtDistance } from '../route/point-at-distance';
import type { MeasuredPosition } from '../route/route-geometry';

/** Lets longitudes run past ±180°, so that a route over the date line does not span the globe. */
export function unwrapLine(points: MeasuredPosition[]): MeasuredPosition[] {
  const startLon = points[0]?.lon ?? 0;
  return points.map((point) =>
    Math.abs(point.lon - startLon) > 180
      ? { ...point, lon: startLon + wrapAngleDeg(point.lon - startLon) }
      : point,
  );
}

/** Linear in degrees, as GeoJSON defines an edge, which also keeps the longitude unwrapped. */
export function getCoordinateAt(line: MeasuredPosition[], distanceM: number): number[] {
  const { start, end, fraction } = findEdgeAtDistance(line, distanceM);
  return [
    start.lon + (end.lon - start.lon) * fraction,
    start.lat + (end.lat - start.lat) * fraction,
  ];
}

export function sliceLine(line: MeasuredPosition[], fromM: number, toM: number): LineString {
  const innerCoordinates = line
    .slice(
      findEdgeAtDistance(line, fromM).startIndex + 1,
      findEdgeAtDistance(line, toM).startIndex + 1,
    )
    .filter(({ distanceM }) => distanceM < toM)
    .map(({ lon, lat }) => [lon, lat]);
  return {
    type: 'LineString',
    coordinates: [getCoordinateAt(line, fromM), ...innerCoordinates, getCoordinateAt(line, toM)],
  };
}

export function computeBounds(line: MeasuredPosition[]): WindMap['bounds'] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lon, lat } of line) {
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return { sw: [west, south], ne: [east, north] };
}
