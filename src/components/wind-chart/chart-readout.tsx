import { clamp, upperFirst } from 'es-toolkit';
import { View } from 'react-native';

import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useUnits } from '@/hooks/units/use-units';
import { describePointWeather } from '@/utils/route-detail/point-weather-text';
import { formatDistanceMarker, formatSpeedMs } from '@/utils/units/format-measurement';

import { useCursorIndex, useSetCursorIndex } from './chart-cursor';
import { useRideTimeFormatter } from '../route-detail/use-ride-time-formatter';
import { getWindTextColor } from '../route-detail/wind-text-color';
import { Text } from '../ui/text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 20;

/** The values at the cursor. To a screen reader it is the chart: a slider along the route. */
export function ChartReadout({ detail: { chartSamples, verdict } }: { detail: RouteDetail }) {
  const units = useUnits();
  const formatTime = useRideTimeFormatter(verdict);
  const index = useCursorIndex();
  const setIndex = useSetCursorIndex();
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
      className="flex-row justify-between gap-3 border-y-keyline border-outline px-4 py-2"
    >
      <View>
        <Text variant="subheading">{distance}</Text>
        <Text variant="small" color="muted">
          {time}
        </Text>
      </View>
      {/* One line each: a change of height would move the chart under the finger. */}
      <View className="flex-1 items-end">
        <Text
          variant="subheading"
          color={getWindTextColor(sample.wind)}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {wind}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1} adjustsFontSizeToFit>
          {[gust, temperature, rain].join(' · ')}
        </Text>
      </View>
    </View>
  );
}
