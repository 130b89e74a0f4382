import { Path } from 'react-native-svg';

const OUTLINE_WIDTH = 1.6;

interface OutlinedStrokeProps {
  d: string;
  color: string;
  width: number;
}

/** A coloured line with an outline in the inherited stroke colour. */
export function OutlinedStroke({ d, color, width }: OutlinedStrokeProps) {
  return (
    <>
      <Path d={d} strokeWidth={width + 2 * OUTLINE_WIDTH} />
      <Path d={d} stroke={color} strokeWidth={width} />
    </>
  );
}
