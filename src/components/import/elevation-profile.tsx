import { area } from 'd3-shape';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../ui/use-theme';

const HEIGHT = 48;
const BASE_HEIGHT = 6;
/** The least elevation range that fills the height, so that a flat route looks flat. */
const MIN_RANGE_M = 200;

/** `elevationsM` are evenly spaced along the route. */
export function ElevationProfile({ elevationsM }: { elevationsM: number[] }) {
  const { colors } = useTheme();
  const lowestM = Math.min(...elevationsM);
  const rangeM = Math.max(MIN_RANGE_M, Math.max(...elevationsM) - lowestM);
  const formatArea = area<number>()
    .x((_, index) => index)
    .y0(HEIGHT)
    .y1((elevationM) => (HEIGHT - BASE_HEIGHT) * (1 - (elevationM - lowestM) / rangeM));
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${elevationsM.length - 1} ${HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={formatArea(elevationsM) ?? ''} fill={colors.great} />
      </Svg>
    </View>
  );
}
