import { scaleLinear } from 'd3-scale';
import { Path } from 'react-native-svg';

import { useUnits } from '@/hooks/units/use-units';
import { formatRain } from '@/utils/units/format-measurement';
import { formatNumber } from '@/utils/units/format-number';
import { getTemperatureScale } from '@/utils/units/unit-scales';

import { AxisValue, ChartLabel, PanelTitle } from './chart-label';
import {
  type ChartPlot,
  formatAreaPath,
  formatLinePath,
  PANEL_RANGES,
  TITLE_GAP,
} from './chart-layout';
import { useTheme } from '../ui/use-theme';

/** Keeps drizzle from filling the panel. */
const MIN_RAIN_AXIS_MM_PER_H = 1;
const [BOTTOM, TOP] = PANEL_RANGES.weather;

/** Temperature as a line, over rain as an area. */
export function WeatherPanel({ plot }: { plot: ChartPlot }) {
  const { colors } = useTheme();
  const units = useUnits();
  const { symbol, fromMetric } = getTemperatureScale(units);
  const temperatures = plot.samples.map(({ tempC }) => fromMetric(tempC));
  const temperatureDomain = [
    Math.floor(Math.min(...temperatures) - 0.5),
    Math.ceil(Math.max(...temperatures) + 0.5),
  ];
  const scaleTemperature = scaleLinear(temperatureDomain, PANEL_RANGES.weather);
  const maxRainMmPerH = Math.max(...plot.samples.map(({ precipMmPerH }) => precipMmPerH));
  const scaleRain = scaleLinear(
    [0, Math.max(maxRainMmPerH, MIN_RAIN_AXIS_MM_PER_H)],
    PANEL_RANGES.weather,
  );

  return (
    <>
      <PanelTitle left={plot.left} top={TOP}>{`Temperature, ${symbol}`}</PanelTitle>
      <ChartLabel
        x={plot.right}
        y={TOP - TITLE_GAP}
        anchor="end"
        color={maxRainMmPerH > 0 ? 'rain' : 'muted'}
      >
        {maxRainMmPerH > 0 ? `Rain up to ${formatRain(maxRainMmPerH, units)}/h` : 'No rain'}
      </ChartLabel>
      {temperatureDomain.map((temperature) => (
        <AxisValue key={temperature} left={plot.left} y={scaleTemperature(temperature)}>
          {formatNumber(temperature)}
        </AxisValue>
      ))}
      <Path d={formatLinePath(plot, () => BOTTOM)} stroke={colors.divider} />
      <Path
        d={formatAreaPath(
          plot,
          () => BOTTOM,
          ({ precipMmPerH }) => scaleRain(precipMmPerH),
        )}
        fill={colors.rain}
        fillOpacity={0.5}
      />
      <Path
        d={formatLinePath(plot, ({ tempC }) => scaleTemperature(fromMetric(tempC)))}
        fill="none"
        stroke={colors.ink}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}
