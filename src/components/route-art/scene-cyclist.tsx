import { Circle, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';

import { HORIZON_Y } from './scene-layout';

const { ink, orange, paper, skin, yellow } = SCENE_COLORS;
const OUTLINE_WIDTH = 3.5;

/** From back to front. The origin is on the road, between the wheels. */
const STROKES = {
  wheels: {
    path: 'M-41-17a16 16 0 1 0 32 0a16 16 0 1 0-32 0M11-17a16 16 0 1 0 32 0a16 16 0 1 0-32 0',
    color: paper,
    width: 1.5,
  },
  farLeg: { path: 'M-12-48L-5-30-9-11h5', color: skin, width: 4 },
  frame: {
    path: 'M-25-17L-3-15 20-36M-3-15L-12-43M-25-17L-10-37 19-40M27-17L18-43',
    color: orange,
    width: 2,
  },
  handlebar: { path: 'M18-43l9-1c6 1 5 9-2 9', color: ink, width: 0 },
  nearLeg: { path: 'M5-38L0-21h6', color: skin, width: 4.5 },
  shorts: { path: 'M-13-50L2-40', color: ink, width: 7 },
  torso: { path: 'M-11-53Q-3-64 11-64', color: yellow, width: 12 },
  arm: { path: 'M12-61L16-50 27-47', color: skin, width: 3.5 },
  sleeve: { path: 'M11-64L13-58', color: yellow, width: 5.5 },
};

export function SceneCyclist({ hasLights }: { hasLights: boolean }) {
  return (
    <G transform={`translate(58 ${HORIZON_Y + 7}) scale(1.05)`} fill="none">
      {hasLights && <Path d="M30-41L84-34 76-8z" fill={yellow} fillOpacity={0.45} stroke="none" />}
      {Object.entries(STROKES).map(([name, { path, color, width }]) => (
        <G key={name}>
          <Path d={path} strokeWidth={width + OUTLINE_WIDTH} />
          <Path d={path} stroke={color} strokeWidth={width} />
        </G>
      ))}
      <Circle cx={23} cy={-70} r={7} fill={skin} />
      <Path d="M12-75c4-9 19-9 20 3z" fill={paper} />
      <Path d="M25-70h5" strokeWidth={3} />
    </G>
  );
}
