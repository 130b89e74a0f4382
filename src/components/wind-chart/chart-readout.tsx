import { clsx } from 'clsx';
import { clamp, upperFirst } from 'es-toolkit';
import { View } from 'react-native';

import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useUnits } from '@/hooks/units/use-units';
import { joinDetails } from '@/utils/join-details';
import { describePointWeather } from '@/utils/route-detail/point-weather-text';
import { formatDistanceMarker, formatSpeedMs } from '@/utils/units/format-measurement';

import { useCursorIndex, useSetCursorIndex } from './chart-cursor';
import { useRideTimeFormatter } from '../route-detail/use-ride-time-formatter';
import { getWindColor } from '../route-detail/wind-color';
import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;
/** A change of height would move the chart under the finger. */
const SINGLE_LINE_PROPS = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.4,
};

/** The values at the cursor. To a screen reader it is the chart: a slider along the route. */
export function ChartReadout({ detail: { chartSamples, verdict } }: { detail: RouteDetail }) {
  const units = useUnits();
  const formatTime = useRideTimeFormatter(verdict);
  const index = useCursorIndex();
  const setIndex = useSetCursorIndex();
  const isStacked = useHasLargeText();
  const sample = chartSamples[index];
  if (!sample) return null;

  const { wind, temperature, rain } = describePointWeather(sample, units);
  const distance = upperFirst(formatDistanceMarker(sample.distanceM, units));
  const time = formatTime(sample.time);
  const gust = `Gusts ${formatSpeedMs(sample.gustMs, units)}`;
  const step = Math.ceil(chartSamples.length / ACCESSIBILITY_STEP_COUNT);
  return (
    <View
      accessible
      role="slider"
      aria-label="Wind chart"
      aria-valuetext={[distance, time, wind, gust, temperature, rain].join(', ')}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        const nextIndex = nativeEvent.actionName === 'increment' ? index + step : index - step;
        setIndex(clamp(nextIndex, 0, chartSamples.length - 1));
      }}
      className={clsx('border-y-keyline border-outline px-4 py-2', !isStacked && 'flex-row gap-3')}
    >
      <View className={clsx(isStacked && 'flex-row items-baseline justify-between')}>
        <Text variant="subheading" {...SINGLE_LINE_PROPS}>
          {distance}
        </Text>
        <Text variant="small" color="muted" {...SINGLE_LINE_PROPS}>
          {time}
        </Text>
      </View>
      <View className={clsx(!isStacked && 'flex-1 items-end')}>
        <Text variant="subheading" color={getWindColor(sample.wind)} {...SINGLE_LINE_PROPS}>
          {wind}
        </Text>
        <Text variant="small" color="muted" {...SINGLE_LINE_PROPS}>
          {joinDetails([gust, temperature, rain])}
        </Text>
      </View>
    </View>
  );
}
