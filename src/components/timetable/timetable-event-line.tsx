import { clsx } from 'clsx';
import { View } from 'react-native';

import type { TimetableEvent } from '@/domain/verdict/timetable';
import type { Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { joinDetails } from '@/utils/join-details';
import { describePointWeather } from '@/utils/route-detail/point-weather-text';

import { useRideTimeFormatter } from '../route-detail/use-ride-time-formatter';
import { getWindColor } from '../route-detail/wind-color';
import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';

interface TimetableEventLineProps {
  verb: 'Arrive' | 'Leave';
  event: TimetableEvent;
  verdict: Verdict;
}

export function TimetableEventLine({ verb, event, verdict }: TimetableEventLineProps) {
  const formatTime = useRideTimeFormatter(verdict);
  const { wind, conditions } = event;
  const weather = describePointWeather({ ...conditions, wind }, useUnits());
  const isStacked = useHasLargeText();
  const time = formatTime(event.time);
  return (
    <View
      accessible
      aria-label={`${verb} ${time}, ${weather.wind}, ${weather.temperature}, ${weather.rain}`}
      className={clsx('pl-7', !isStacked && 'flex-row items-center justify-between gap-3')}
    >
      <View className={clsx(isStacked && 'flex-row flex-wrap items-baseline gap-x-2')}>
        <Text variant="label" color="muted">
          {verb}
        </Text>
        <Text variant="bodyStrong">{time}</Text>
      </View>
      <View className={clsx(!isStacked && 'shrink items-end')}>
        <Text variant="smallStrong" color={getWindColor(wind)}>
          {weather.wind}
        </Text>
        <Text variant="small" color="muted">
          {joinDetails([weather.temperature, weather.rain])}
        </Text>
      </View>
    </View>
  );
}
