import polyline from '@mapbox/polyline';
import { z } from 'zod';

import type { Position } from '../route/route-geometry';

const CHECKPOINT_COUNT = 20;
/** Four decimal places of a degree are about 11 m. */
const COORDINATE_PRECISION = 4;

/** A few of a track's points in travel order, as an encoded polyline of about 100 characters. */
export const trackSignatureSchema = z.string();

export type TrackSignature = z.infer<typeof trackSignatureSchema>;

/** Takes vertices of `line`, because those stay on the road however much the line was simplified. */
export function createTrackSignature(line: Position[]): TrackSignature {
  const stride = Math.ceil(line.length / CHECKPOINT_COUNT);
  const checkpoints = line.filter((_, index) => index % stride === Math.floor(stride / 2));
  return polyline.encode(
    checkpoints.map(({ lat, lon }) => [lat, lon]),
    COORDINATE_PRECISION,
  );
}

export function decodeCheckpoints(signature: TrackSignature): Position[] {
  return polyline.decode(signature, COORDINATE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}
