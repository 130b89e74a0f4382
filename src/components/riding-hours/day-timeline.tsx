import { minutesInDay } from 'date-fns/constants';
import { View } from 'react-native';

import type { TimeWindow } from '@/domain/schedule/riding-hours';
import { useRegion } from '@/hooks/units/use-region';
import { formatHour } from '@/utils/format-time';

import { Text } from '../ui/text';

const AXIS_HOURS = [0, 6, 12, 18, 24];

/** The window as a part of the whole day. */
export function DayTimeline({ fromMinute, toMinute }: TimeWindow) {
  const { uses24HourClock } = useRegion();
  return (
    <View aria-hidden className="gap-1">
      <View className="mx-2 h-7 flex-row overflow-hidden rounded-md border-keyline border-outline bg-inset">
        <View style={{ flexGrow: fromMinute }} />
        <View
          className="border-x-keyline border-outline bg-great"
          style={{ flexGrow: toMinute - fromMinute }}
        />
        <View style={{ flexGrow: minutesInDay - toMinute }} />
      </View>
      <View className="flex-row justify-between">
        {AXIS_HOURS.map((hour) => (
          <Text key={hour} variant="caption" color="muted">
            {formatHour(hour, uses24HourClock)}
          </Text>
        ))}
      </View>
    </View>
  );
}
