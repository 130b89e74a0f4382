import { Circle, G, Path, Rect } from 'react-native-svg';

import { SCENE_COLORS, SKY_COLORS } from '@/constants/scene-colors';
import type { Sky } from '@/domain/ride-scene/classify-sky';

import { WindVane } from './wind-vane';

export const LANDSCAPE_SIZE = { width: 360, height: 180 };

const CLOUD_PATH = 'M0 0A7 7 0 0 1 4-13A11 11 0 0 1 25-16A8 8 0 0 1 38-10A5 5 0 0 1 39 0Z';
const TREE_PATH = 'M0 0C-12-4-6-26 6-38C11-22 12-3 0 0Z';
const WIND_PATH = 'M22 50H82A7 7 0 1 0 75 43M44 60H112M14 70H66A6 6 0 1 1 60 76';
const TAILWIND_LANE_PATH = 'M0 163H360M52 159L58 163L52 167M296 159L302 163L296 167';
const HEADWIND_LANE_PATH = 'M0 173H360M88 169L82 173L88 177M332 169L326 173L332 177';

/** Hills and a wind vane behind a road that carries the map's tailwind and headwind lines. */
export function Landscape({ sky }: { sky: Sky }) {
  const colors = SKY_COLORS[sky];
  return (
    <>
      <Rect {...LANDSCAPE_SIZE} fill={colors.sky} stroke="none" />
      <Circle cx={254} cy={101} r={28} fill={SCENE_COLORS.yellow} />
      <Path d={CLOUD_PATH} transform="translate(236 34)" fill={SCENE_COLORS.paper} />
      <Path d={WIND_PATH} stroke={SCENE_COLORS.paper} strokeWidth={3} />
      <Path d="M-4 112Q30 78 66 98T140 92T216 98T290 98T364 88V184H-4Z" fill={colors.farHill} />
      <Path d="M-4 132Q70 104 160 116T364 116V184H-4Z" fill={colors.nearHill} />
      <G fill={colors.tree}>
        <Path d={TREE_PATH} transform="translate(26 143)" />
        <Path d={TREE_PATH} transform="translate(48 144) scale(0.75)" />
        <Path d="M26 150L28 130M48 150L49 134" />
      </G>
      <G transform="translate(316 60)">
        <WindVane />
      </G>
      <Path d="M-4 150H364V184H-4Z" fill={SCENE_COLORS.paper} />
      <Path d={TAILWIND_LANE_PATH} stroke={SCENE_COLORS.tailwind} strokeWidth={2.6} />
      <Path d={HEADWIND_LANE_PATH} stroke={SCENE_COLORS.headwind} strokeWidth={2.6} />
    </>
  );
}
