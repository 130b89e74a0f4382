import { range } from 'es-toolkit';
import { Circle, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';
import type { RideScene } from '@/domain/ride-scene/build-ride-scene';

const CLOUD_PATH = 'M-32 14a11 11 0 0 1 0-22a15 15 0 0 1 22-9a18 18 0 0 1 33 7a12 12 0 1 1 7 24z';
const MOON_PATH = 'M8-27a28 28 0 1 0 19 40a24 24 0 0 1-19-40z';
const LIGHTNING_PATH = 'M52 50l-13 26h11l-7 24 27-32h-13l10-18z';
const SUN_RAY_PATH = 'M-6-26l6-13 6 13z';
const SUN_RAY_ANGLES_DEG = range(0, 360, 30);

const STARS = {
  path: 'M0-6q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6z',
  positions: ['16 16', '98 20', '104 58', '178 14', '254 16', '376 62', '338 70', '26 88'],
};
const RAINDROPS = {
  path: 'M2-7q3 7 1.5 10a3.6 3.6 0 0 1-6.5-2.5q1-3 5-7.5z',
  positions: [
    '22 72',
    '36 92',
    '80 74',
    '96 94',
    '14 116',
    '322 60',
    '346 68',
    '374 58',
    '378 104',
    '342 100',
  ],
};
const SNOWFLAKES = {
  path: 'M0-6v12m-5-9l10 6m0-6l-10 6',
  positions: ['108 22', '104 64', '16 98', '338 66', '374 72', '262 14'],
};

function Particles({ path, positions }: typeof STARS) {
  return positions.map((position) => (
    <Path key={position} d={path} transform={`translate(${position})`} />
  ));
}

function Sun() {
  return (
    <>
      {SUN_RAY_ANGLES_DEG.map((angleDeg) => (
        <Path
          key={angleDeg}
          d={SUN_RAY_PATH}
          fill={SCENE_COLORS.orange}
          transform={`rotate(${angleDeg})`}
        />
      ))}
      <Circle r={26} fill={SCENE_COLORS.yellow} />
      <Path d="M-17-4a18 18 0 0 1 11-13" fill="none" stroke={SCENE_COLORS.paper} strokeWidth={3} />
    </>
  );
}

export function SceneSky({ sky, isNight }: Pick<RideScene, 'sky' | 'isNight'>) {
  const isWet = sky === 'rain' || sky === 'storm';
  return (
    <G fill={SCENE_COLORS.paper}>
      {isWet ? (
        <G fill={SCENE_COLORS.raindrop} strokeWidth={1.25}>
          <Particles {...RAINDROPS} />
        </G>
      ) : (
        <G transform="translate(54 46)">{isNight ? <Path d={MOON_PATH} /> : <Sun />}</G>
      )}
      {sky === 'night' && (
        <G stroke="none">
          <Particles {...STARS} />
        </G>
      )}
      {sky === 'frost' && (
        <G stroke={SCENE_COLORS.paper}>
          <Particles {...SNOWFLAKES} />
        </G>
      )}
      {sky === 'storm' && <Path d={LIGHTNING_PATH} fill={SCENE_COLORS.yellow} />}
      {sky === 'cloud' && <Path d={CLOUD_PATH} transform="translate(68 70)" />}
      {isWet && <Path d={CLOUD_PATH} transform="translate(58 40) scale(1.1)" />}
      <Path d={CLOUD_PATH} transform="translate(360 32) scale(-0.95 0.95)" />
    </G>
  );
}
