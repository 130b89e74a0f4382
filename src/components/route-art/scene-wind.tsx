import { G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { RideScene } from '@/domain/ride-scene/build-ride-scene';

/** Points down, which is where a wind from 0° blows to. */
const ARROW_PATH = 'M0-17v4m0 5v24m-4.5-6l4.5 6 4.5-6';
const ARROWS_PER_MS = 2;
/** In the order that they appear as the wind rises. */
const ARROW_POSITIONS = [
  '122 84',
  '362 84',
  '232 92',
  '140 26',
  '300 24',
  '326 116',
  '20 104',
  '186 128',
  '204 30',
  '276 128',
  '170 70',
  '288 68',
];

/** Arrows in the wind's true direction, north up like the track. A stronger wind has more. */
export function SceneWind({ speedMs, fromDeg }: RideScene['wind']) {
  return (
    <G fill="none" stroke={SCENE_COLORS.paper} strokeOpacity={0.6}>
      {ARROW_POSITIONS.slice(0, Math.floor(speedMs * ARROWS_PER_MS)).map((position) => (
        <Path
          key={position}
          d={ARROW_PATH}
          transform={`translate(${position}) rotate(${Math.round(fromDeg)})`}
        />
      ))}
    </G>
  );
}
