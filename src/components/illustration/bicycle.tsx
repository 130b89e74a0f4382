import { Circle, G, Path } from 'react-native-svg';

import { SCENE_COLORS } from '@/constants/scene-colors';

import { OutlinedStroke } from './outlined-stroke';

function Wheel({ x }: { x: number }) {
  return (
    <G transform={`translate(${x} 0)`}>
      <Circle r={27} strokeWidth={7} />
      <Circle r={26} stroke={SCENE_COLORS.paper} strokeWidth={2.2} />
      <Path d="M-17-5A18 18 0 0 1-5-17M17 5A18 18 0 0 1 5 17" strokeWidth={1.2} />
    </G>
  );
}

/** A road bike facing right, with its rear hub at the origin. */
export function Bicycle() {
  return (
    <>
      <Wheel x={0} />
      <Wheel x={90} />
      <Path d="M21-42L18-52M74-44L73-50H88C95-49 94-37 83-37" strokeWidth={3.2} />
      <OutlinedStroke
        d="M0 0H36L21-42ZM21-42L74-44L90 0M36 2L77-35"
        color={SCENE_COLORS.orange}
        width={3}
      />
      <Path d="M10-53H27" strokeWidth={4.5} />
      <Circle cx={36} cy={3} r={7} fill={SCENE_COLORS.paper} />
      <Path d="M36 3L43 17" strokeWidth={3} />
    </>
  );
}
