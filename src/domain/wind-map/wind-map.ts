import type { FeatureCollection, LineString, Point, Position as Coordinate } from 'geojson';

import type { WindClass } from '../forecast/wind';

export type RouteHalf = 'out' | 'back';

/** In drawing order. */
export const MARKER_KINDS = ['finish', 'turn', 'stop', 'start'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** Every line is in travel order, so one offset to the right separates out from back. */
export interface WindMap {
  bounds: { sw: Coordinate; ne: Coordinate };
  /** One line for the way out and one for the way back. */
  halves: FeatureCollection<LineString>;
  /** One line for each run of segments that have the same wind class. */
  windRuns: FeatureCollection<LineString, { wind: WindClass; half: RouteHalf }>;
  crosswinds: FeatureCollection<LineString>;
  markers: FeatureCollection<Point, { kind: MarkerKind }>;
}

/** The props of `Services.RouteMap`, which fills its parent. */
export interface RouteMapProps {
  windMap: WindMap;
  /** Enables pan and zoom. Leave it off inside a scroll view, whose gestures they would capture. */
  isInteractive?: boolean;
  /**
   * Called once for each load: with the URI of a PNG when the map has fully rendered, or with null
   * when the tiles or the snapshot fail.
   */
  onSnapshot?: (uri: string | null) => void;
}
