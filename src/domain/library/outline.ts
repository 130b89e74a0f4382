import polyline from '@mapbox/polyline';

import type { Position } from '../route/route-geometry';

/** About 6 bytes a position, where JSON takes 35. */
export function encodeOutline(positions: readonly Position[]): string {
  return polyline.encode(positions.map(({ lat, lon }) => [lat, lon]));
}

export function decodeOutline(outline: string): Position[] {
  return polyline.decode(outline).map(([lat, lon]) => ({ lat, lon }));
}
