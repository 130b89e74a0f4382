import { scaleLinear } from 'd3-scale';
import { Path } from 'react-native-svg';

import { useUnits } from '@/hooks/units/use-units';
import { formatElevation } from '@/utils/units/format-measurement';

import { ChartLabel, PanelTitle } from './chart-label';
import { type ChartPlot, formatAreaPath, PANEL_RANGES, TITLE_GAP } from './chart-layout';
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
      <PanelTitle left={plot.left} top={TOP}>
        No elevation data
      </PanelTitle>
    );
  }

  const [minM, maxM] = [Math.min(...elevationsM), Math.max(...elevationsM)];
  const scaleY = scaleLinear([minM, Math.max(maxM, minM + MIN_AXIS_EXTENT_M)], [BOTTOM - 3, TOP]);
  return (
    <>
      <PanelTitle left={plot.left} top={TOP}>
        Elevation
      </PanelTitle>
      <ChartLabel x={plot.right} y={TOP - TITLE_GAP} anchor="end">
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
