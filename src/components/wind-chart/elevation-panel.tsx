import { scaleLinear } from 'd3-scale';
import { Path } from 'react-native-svg';

import { useUnits } from '@/hooks/units/use-units';
import { formatElevation } from '@/utils/units/format-measurement';

import { ChartLabel } from './chart-label';
import { type ChartPlot, formatAreaPath, PANEL_RANGES } from './chart-layout';
import { useTheme } from '../ui/use-theme';

/** Keeps a bridge in flat country from looking like a mountain. */
const MIN_AXIS_EXTENT_M = 100;
const [BOTTOM, TOP] = PANEL_RANGES.elevation;

export function ElevationPanel({ plot }: { plot: ChartPlot }) {
  const { colors } = useTheme();
  const units = useUnits();
  const elevationsM = plot.samples.flatMap(({ elevationM }) => elevationM ?? []);
  if (elevationsM.length === 0) {
    return (
      <ChartLabel x={plot.left} y={BOTTOM - 14}>
        No elevation data
      </ChartLabel>
    );
  }

  const [minM, maxM] = [Math.min(...elevationsM), Math.max(...elevationsM)];
  const scaleY = scaleLinear([minM, Math.max(maxM, minM + MIN_AXIS_EXTENT_M)], [BOTTOM - 3, TOP]);
  return (
    <>
      <ChartLabel x={plot.left} y={TOP - 4}>
        Elevation
      </ChartLabel>
      <ChartLabel x={plot.right} y={TOP - 4} anchor="end">
        {`${formatElevation(minM, units)} to ${formatElevation(maxM, units)}`}
      </ChartLabel>
      <Path
        d={formatAreaPath(
          plot,
          () => BOTTOM,
          ({ elevationM }) => scaleY(elevationM ?? minM),
        )}
        fill={colors.neutralWind}
        fillOpacity={0.45}
      />
    </>
  );
}
