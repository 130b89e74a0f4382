import { scaleLinear } from 'd3-scale';
import { Line } from 'react-native-svg';

import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { isTurnHalfway } from '@/domain/route-detail/is-turn-halfway';
import { useUnits } from '@/hooks/units/use-units';
import { formatNumber } from '@/utils/units/format-number';
import { getDistanceScale } from '@/utils/units/unit-scales';

import { ChartLabel } from './chart-label';
import { type ChartPlot, PANEL_RANGES, TITLE_GAP } from './chart-layout';
import { MapMarker } from '../map/map-marker';
import { useTheme } from '../ui/use-theme';

const [WIND_BOTTOM, WIND_TOP] = PANEL_RANGES.wind;
const CROSSWIND_Y = WIND_BOTTOM + 4;
const [AXIS_Y] = PANEL_RANGES.elevation;

/** The shared axis, and what is placed along it: the turn, the stops and strong crosswind. */
export function DistanceAxis({ plot, detail }: { plot: ChartPlot; detail: RouteDetail }) {
  const { colors } = useTheme();
  const { symbol, fromMetric, toMetric } = getDistanceScale(useUnits());
  const { scaleX, left, right } = plot;
  const { verdict, timetable } = detail;
  const ticks = scaleLinear()
    .domain([0, fromMetric(verdict.distanceM)])
    .ticks(5);
  const turnX = scaleX(detail.turnM);
  return (
    <>
      {verdict.crosswindStretches.map(({ fromM, toM }) => (
        <Line
          key={fromM}
          x1={scaleX(fromM)}
          x2={scaleX(toM)}
          y1={CROSSWIND_Y}
          y2={CROSSWIND_Y}
          stroke={colors.crosswind}
          strokeWidth={5}
          strokeLinecap="round"
        />
      ))}
      <Line
        x1={turnX}
        x2={turnX}
        y1={WIND_TOP - 4}
        y2={AXIS_Y}
        stroke={colors.muted}
        strokeDasharray="1 3"
      />
      <ChartLabel x={turnX} y={WIND_TOP - TITLE_GAP} anchor="middle">
        {isTurnHalfway(verdict, detail.turnM) ? 'Halfway' : 'Turn'}
      </ChartLabel>
      <Line x1={left} x2={right} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.ink} />
      {ticks.map((tick) => (
        <ChartLabel key={tick} x={scaleX(toMetric(tick))} y={AXIS_Y + 20} anchor="middle">
          {tick === 0 ? symbol : formatNumber(tick, 2)}
        </ChartLabel>
      ))}
      {timetable.map(
        ({ kind, atM }, index) =>
          kind === 'stop' && <MapMarker key={index} kind="stop" x={scaleX(atM)} y={AXIS_Y} />,
      )}
    </>
  );
}
