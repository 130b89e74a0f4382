import { G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { RideScene } from '@/domain/ride-scene/build-ride-scene';
import type { Sky } from '@/domain/ride-scene/classify-sky';

import { HORIZON_Y } from './scene-layout';
import { Cyclist } from '../illustration/cyclist';

const LIGHT_BEAM_PATH = 'M92-44L180-28 166 14z';
/** `Cyclist` dresses by cold sensitivity, and these values dress it for each sky. */
const COLD_SENSITIVITY_BY_SKY: Record<Sky, number> = {
  frost: -2,
  storm: -1,
  rain: -1,
  night: -1,
  cloud: 0,
  clear: 1,
  heat: 2,
};

export function SceneCyclist({ sky, isNight }: Pick<RideScene, 'sky' | 'isNight'>) {
  return (
    <G transform={`translate(30 ${HORIZON_Y - 11}) scale(0.6)`} strokeWidth={2.5} fill="none">
      {isNight && (
        <Path d={LIGHT_BEAM_PATH} fill={SCENE_COLORS.yellow} fillOpacity={0.55} stroke="none" />
      )}
      <Cyclist position="hoods" coldSensitivity={COLD_SENSITIVITY_BY_SKY[sky]} />
    </G>
  );
}
