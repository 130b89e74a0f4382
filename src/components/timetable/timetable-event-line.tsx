import { View } from 'react-native';

import { measureHalfWind } from '@/domain/verdict/half-wind';
import type { TimetableEvent } from '@/domain/verdict/timetable';
import type { Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { describePointWeather } from '@/utils/route-detail/point-weather-text';

import { useRideTimeFormatter } from '../route-detail/use-ride-time-formatter';
import { getWindTextColor } from '../route-detail/wind-text-color';
import { Text } from '../ui/text';

interface TimetableEventLineProps {
  verb: 'Arrive' | 'Leave';
  event: TimetableEvent;
  verdict: Verdict;
}

export function TimetableEventLine({ verb, event, verdict }: TimetableEventLineProps) {
  const formatTime = useRideTimeFormatter(verdict);
  const wind = measureHalfWind([event.conditions]);
  const weather = describePointWeather({ ...event.conditions, wind }, useUnits());
  const time = formatTime(event.time);
  return (
    <View
      accessible
      aria-label={`${verb} ${time}, ${weather.wind}, ${weather.temperature}, ${weather.rain}`}
      className="flex-row flex-wrap items-baseline justify-between gap-x-3"
    >
      <Text variant="small" color="muted">
        {verb} <Text variant="bodyStrong">{time}</Text>
      </Text>
      <Text variant="small">
        <Text variant="smallStrong" color={getWindTextColor(wind)}>
          {weather.wind}
        </Text>
        {` · ${weather.temperature} · ${weather.rain}`}
      </Text>
    </View>
  );
}
