import { Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { PlanePoint } from '@/domain/route/projection';

import { listTransformsAlong } from './polyline';

const ARROW_PATH = 'M5.5 0L-4.5-5-2 0-4.5 5z';
const ARROW_SPACING = 72;
/** Further arrows on a route of many laps would only cover the track. */
const MAX_ARROW_COUNT = 6;

export function DirectionArrows({ points }: { points: PlanePoint[] }) {
  return listTransformsAlong(points, ARROW_SPACING)
    .slice(0, MAX_ARROW_COUNT)
    .map((transform) => (
      <Path
        key={transform}
        d={ARROW_PATH}
        transform={transform}
        strokeWidth={1.25}
        fill={SCENE_COLORS.paper}
        stroke={SCENE_COLORS.ink}
      />
    ));
}
