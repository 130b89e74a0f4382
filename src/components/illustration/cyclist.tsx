import { Circle, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { RiderProfile } from '@/domain/pacing/rider-profile';

import { Bicycle } from './bicycle';
import { OutlinedStroke } from './outlined-stroke';

/** Joint coordinates for each position. `back` is the control point of the spine's curve. */
const POSES = {
  upright: { back: '26 -84', shoulder: '46 -94', elbow: '60 -71', hand: '80 -53', head: '57 -109' },
  hoods: { back: '32 -82', shoulder: '56 -86', elbow: '68 -65', hand: '90 -53', head: '71 -98' },
  drops: { back: '36 -78', shoulder: '62 -77', elbow: '67 -56', hand: '88 -41', head: '79 -86' },
  aero: { back: '38 -76', shoulder: '65 -72', elbow: '75 -55', hand: '99 -60', head: '83 -79' },
};

export type CyclistProps = Pick<RiderProfile, 'position' | 'coldSensitivity'>;

/** A rider in the given position, who wears more the more they feel the cold. */
export function Cyclist({ position, coldSensitivity }: CyclistProps) {
  const { back, shoulder, elbow, hand, head } = POSES[position];
  const shinColor = coldSensitivity < 0 ? SCENE_COLORS.ink : SCENE_COLORS.skin;
  const forearmColor = coldSensitivity < 1 ? SCENE_COLORS.paper : SCENE_COLORS.skin;
  const upperArmColor = coldSensitivity < 2 ? SCENE_COLORS.yellow : SCENE_COLORS.skin;
  return (
    <>
      <OutlinedStroke d="M51-40L25-15" color={shinColor} width={7} />
      <OutlinedStroke d="M20-60L47-43" color={SCENE_COLORS.ink} width={11} />
      <OutlinedStroke d="M23-14L32-8" color={SCENE_COLORS.paper} width={5} />
      <Bicycle />
      <OutlinedStroke d={`M${shoulder}L${head}`} color={SCENE_COLORS.skin} width={6} />
      <OutlinedStroke d={`M20-64Q${back} ${shoulder}`} color={SCENE_COLORS.yellow} width={17} />
      <OutlinedStroke d="M36-38L44-27L38 10" color={shinColor} width={8} />
      <OutlinedStroke d="M19-60L37-37" color={SCENE_COLORS.ink} width={13} />
      <OutlinedStroke d="M37 12L48 16" color={SCENE_COLORS.paper} width={5.5} />
      <OutlinedStroke d={`M${elbow}L${hand}`} color={forearmColor} width={5.5} />
      <OutlinedStroke d={`M${shoulder}L${elbow}`} color={upperArmColor} width={7.5} />
      <Circle transform={`translate(${hand})`} r={3.8} fill={shinColor} />
      <G transform={`translate(${head})`}>
        {coldSensitivity === -2 && (
          <OutlinedStroke
            d="M-4 11L-11 2Q-20-8-29-4T-45-6"
            color={SCENE_COLORS.headwind}
            width={5}
          />
        )}
        <Circle r={9} fill={SCENE_COLORS.skin} />
        <Path d="M3 0H9" strokeWidth={3.5} />
        <Path d="M-14-1C-12-15 10-16 12-3Z" fill={SCENE_COLORS.paper} />
      </G>
    </>
  );
}
