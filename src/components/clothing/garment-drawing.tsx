import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GARMENT_COLORS, SCENE_COLORS } from '@/constants/scene-colors';
import type { Garment } from '@/domain/clothing/garments';

import { GARMENT_SHAPES, GARMENT_VIEW_SIZE } from './garment-shapes';

const DRAWINGS: Record<Garment, [keyof typeof GARMENT_SHAPES, keyof typeof GARMENT_COLORS]> = {
  'summer-cap': ['cap', 'lightBlue'],
  'cycling-cap': ['cap', 'orange'],
  headband: ['headband', 'teal'],
  'thermal-cap': ['beanie', 'orange'],
  balaclava: ['balaclava', 'slate'],
  'neck-warmer': ['neckTube', 'teal'],
  'base-layer': ['undershirt', 'lightBlue'],
  'thermal-base-layer': ['longUndershirt', 'lightBlue'],
  'summer-jersey': ['jersey', 'yellow'],
  jersey: ['jersey', 'yellow'],
  'thermal-jersey': ['longJersey', 'yellow'],
  'arm-warmers': ['armWarmers', 'slate'],
  gilet: ['gilet', 'green'],
  'insulated-gilet': ['gilet', 'orange'],
  'winter-jacket': ['jacket', 'teal'],
  'wind-jacket': ['jacket', 'lightBlue'],
  waterproof: ['jacket', 'orange'],
  mitts: ['mitt', 'orange'],
  'liner-gloves': ['glove', 'lightBlue'],
  'long-gloves': ['glove', 'teal'],
  'winter-gloves': ['glove', 'slate'],
  overmitts: ['mitten', 'green'],
  shorts: ['shorts', 'slate'],
  'knee-warmers': ['kneeWarmers', 'slate'],
  'leg-warmers': ['legWarmers', 'slate'],
  'thermal-tights': ['tights', 'slate'],
  'windproof-tights': ['tights', 'slate'],
  'light-socks': ['sock', 'lightBlue'],
  'wool-socks': ['sock', 'teal'],
  'toe-covers': ['toeCover', 'orange'],
  overshoes: ['overshoe', 'yellow'],
  'thermal-overshoes': ['overshoe', 'orange'],
};

/** The paper background keeps the ink outline visible in the dark scheme. */
export function GarmentDrawing({ garment }: { garment: Garment }) {
  const [shapeName, colorName] = DRAWINGS[garment];
  const { body, trim, seams } = GARMENT_SHAPES[shapeName];
  return (
    <View
      aria-hidden
      className="rounded-control p-0.5"
      style={{ backgroundColor: SCENE_COLORS.paper }}
    >
      <Svg width={GARMENT_VIEW_SIZE} height={GARMENT_VIEW_SIZE}>
        <G stroke={SCENE_COLORS.ink} strokeWidth={1.5} strokeLinecap="round" strokeLinejoin="round">
          <Path d={body} fill={GARMENT_COLORS[colorName]} />
          <Path d={trim} fill={SCENE_COLORS.paper} />
          <Path d={seams} fill="none" />
        </G>
      </Svg>
    </View>
  );
}
