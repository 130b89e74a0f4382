import { Circle, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';

/** A wind vane with its pivot at the origin. It points into the wind, which blows to the right. */
export function WindVane() {
  return (
    <>
      <Path d="M0 0V92M-13 22H13" strokeWidth={2.6} />
      <Circle cx={-15} cy={22} r={3} fill={SCENE_COLORS.paper} />
      <Circle cx={15} cy={22} r={3} fill={SCENE_COLORS.paper} />
      <Path d="M-20 0H22" strokeWidth={2.6} />
      <Path d="M-31 0L-16-7V7Z" fill={SCENE_COLORS.headwind} />
      <Path d="M10 0L17-8H32L25 0L32 8H17Z" fill={SCENE_COLORS.tailwind} />
      <Circle r={3.6} fill={SCENE_COLORS.yellow} />
    </>
  );
}
