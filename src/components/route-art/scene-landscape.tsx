import { scaleLinear } from 'd3-scale';
import { area, curveBasis } from 'd3-shape';
import { chunk, mean } from 'es-toolkit';
import { G, Path } from 'react-native-svg';

import type { SkyColors } from '@/constants/scene-colors';

import { HORIZON_Y, SCENE_HEIGHT, SCENE_WIDTH } from './scene-layout';

const HILL_POINT_COUNT = 24;
const MIN_HILL_HEIGHT = 14;
/** The hills' amplitude for a route's elevation range. */
const scaleAmplitude = scaleLinear([0, 150, 1200], [4, 34, 84]).clamp(true);
/** Keeps the outlines of shapes that span the scene out of sight at its sides. */
const OVERSCAN = 4;
const ROAD_PATH = `M${-OVERSCAN} ${HORIZON_Y}H${SCENE_WIDTH + OVERSCAN}v${SCENE_HEIGHT}H${-OVERSCAN}z`;
const FAR_HILL_HEIGHTS = [0.7, 1, 0.8, 0.35, 0.6, 0.95, 0.5, 0.75, 1];
const POPLAR_PATH = 'M0-8c-15 0-13-30 0-52c13 22 15 52 0 52zM0 0v-34m0 16l5-7m-5 0l-4-6';
const POPLARS = [
  { x: 346, scale: 0.75 },
  { x: 371, scale: 1.05 },
];

function formatHillPath(heights: number[]): string {
  const scaleX = scaleLinear([0, heights.length - 1], [-OVERSCAN, SCENE_WIDTH + OVERSCAN]);
  const generateArea = area<number>(
    (_, index) => scaleX(index),
    HORIZON_Y,
    (height) => HORIZON_Y - MIN_HILL_HEIGHT - height,
  );
  return generateArea.curve(curveBasis)(heights) ?? '';
}

function computeHillHeights(elevationsM: number[]): number[] {
  if (elevationsM.length < 2) return [0, 0];
  const profileM = chunk(elevationsM, Math.ceil(elevationsM.length / HILL_POINT_COUNT)).map(mean);
  const [minM, maxM] = [Math.min(...profileM), Math.max(...profileM)];
  return profileM.map(scaleLinear([minM, maxM], [0, scaleAmplitude(maxM - minM)]));
}

interface SceneLandscapeProps {
  elevationsM: number[];
  colors: SkyColors;
}

/** The near hills are the route's elevation profile, from its start at the left. */
export function SceneLandscape({ elevationsM, colors }: SceneLandscapeProps) {
  const heights = computeHillHeights(elevationsM);
  const farAmplitude = 30 + Math.max(...heights) / 2;
  return (
    <>
      <Path
        d={formatHillPath(FAR_HILL_HEIGHTS.map((height) => height * farAmplitude))}
        fill={colors.farHill}
      />
      <Path d={formatHillPath(heights)} fill={colors.nearHill} />
      <G fill={colors.tree}>
        {POPLARS.map(({ x, scale }) => (
          <Path
            key={x}
            d={POPLAR_PATH}
            transform={`translate(${x} ${HORIZON_Y}) scale(${scale})`}
          />
        ))}
      </G>
      <Path d={ROAD_PATH} fill={colors.road} />
    </>
  );
}
