import { scaleLinear } from 'd3-scale';
import { G, Line, Path } from 'react-native-svg';

import { useUnits } from '@/hooks/units/use-units';
import { formatNumber } from '@/utils/units/format-number';
import { getSpeedMsScale } from '@/utils/units/unit-scales';

import { AxisValue, ChartLabel, PanelTitle } from './chart-label';
import { type ChartPlot, formatAreaPath, formatLinePath, PANEL_RANGES } from './chart-layout';
import { useTheme } from '../ui/use-theme';

/** Keeps a light breeze from filling the panel. */
const MIN_AXIS_EXTENT_MS = 3;
export const WIND_RANGE_OPACITY = 0.2;
export const GUST_DASH = '4 3';

/** Headwind rises from the zero line, as a climb would, and tailwind hangs below it. */
export function WindPanel({ plot }: { plot: ChartPlot }) {
  const { colors } = useTheme();
  const { symbol, fromMetric } = getSpeedMsScale(useUnits());
  const headwindsMs = plot.samples.flatMap(({ wind, gustMs, tailwindRangeMs }) => [
    gustMs,
    -wind.tailwindMs,
    -(tailwindRangeMs?.low ?? 0),
    -(tailwindRangeMs?.high ?? 0),
  ]);
  const domainMs = [
    Math.min(-MIN_AXIS_EXTENT_MS, ...headwindsMs),
    Math.max(MIN_AXIS_EXTENT_MS, ...headwindsMs),
  ];
  const scaleY = scaleLinear(domainMs.map(fromMetric), PANEL_RANGES.wind).nice();
  const getY = (tailwindMs: number) => scaleY(fromMetric(-tailwindMs));
  const getZeroY = () => getY(0);

  return (
    <>
      <PanelTitle left={plot.left} top={PANEL_RANGES.wind[1]}>{`Wind, ${symbol}`}</PanelTitle>
      {scaleY.ticks(4).map((tick) => (
        <G key={tick}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={scaleY(tick)}
            y2={scaleY(tick)}
            stroke={colors.divider}
          />
          <AxisValue left={plot.left} y={scaleY(tick)}>
            {formatNumber(Math.abs(tick))}
          </AxisValue>
        </G>
      ))}
      <Path
        d={formatAreaPath(plot, getZeroY, ({ wind }) => getY(Math.min(0, wind.tailwindMs)))}
        fill={colors.headwind}
      />
      <Path
        d={formatAreaPath(plot, getZeroY, ({ wind }) => getY(Math.max(0, wind.tailwindMs)))}
        fill={colors.tailwind}
      />
      <Path
        d={formatAreaPath(
          plot,
          ({ tailwindRangeMs }) => tailwindRangeMs && getY(tailwindRangeMs.low),
          ({ tailwindRangeMs }) => tailwindRangeMs && getY(tailwindRangeMs.high),
        )}
        fill={colors.ink}
        fillOpacity={WIND_RANGE_OPACITY}
      />
      <Path d={formatLinePath(plot, getZeroY)} stroke={colors.ink} />
      <G transform={`translate(${plot.right} ${getZeroY()}) rotate(-90)`}>
        <ChartLabel x={4} y={13} color="headwind">
          Head
        </ChartLabel>
        <ChartLabel x={-4} y={13} anchor="end" color="tailwind">
          Tail
        </ChartLabel>
      </G>
      <Path
        d={formatLinePath(plot, ({ gustMs }) => getY(-gustMs))}
        fill="none"
        stroke={colors.ink}
        strokeWidth={1.5}
        strokeDasharray={GUST_DASH}
      />
    </>
  );
}
