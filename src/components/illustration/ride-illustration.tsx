import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { Sky } from '@/domain/ride-scene/classify-sky';

import { Cyclist, type CyclistProps } from './cyclist';
import { Landscape, LANDSCAPE_SIZE } from './landscape';

const { width, height } = LANDSCAPE_SIZE;

export interface RideIllustrationProps {
  sky: Sky;
  /** Without a rider the road is empty. */
  rider?: CyclistProps;
}

export function RideIllustration({ sky, rider }: RideIllustrationProps) {
  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <G
          fill="none"
          stroke={SCENE_COLORS.ink}
          strokeWidth={1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Landscape sky={sky} />
          {rider && (
            <G transform="translate(116 128) scale(0.96)">
              <Cyclist position={rider.position} coldSensitivity={rider.coldSensitivity} />
            </G>
          )}
        </G>
      </Svg>
    </View>
  );
}
