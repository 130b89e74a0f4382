import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { View } from 'react-native';

import { useRegion } from '@/hooks/units/use-region';
import { formatHour, formatMinuteOfDay } from '@/utils/format-time';

import { Chip } from './chip';
import { Stepper } from './stepper';

const HOUR_ROWS = chunk(range(24), 6);
const STEP_MINUTES = 5;

interface TimeOfDayPickerProps {
  minuteOfDay: number;
  onChange: (minuteOfDay: number) => void;
}

/** One tap picks the hour; the stepper adjusts the minutes. */
export function TimeOfDayPicker({ minuteOfDay, onChange }: TimeOfDayPickerProps) {
  const { uses24HourClock } = useRegion();
  return (
    <View className="gap-1.5">
      <View className="pb-1.5">
        <Stepper
          label="Time"
          value={minuteOfDay}
          valueText={formatMinuteOfDay(minuteOfDay, uses24HourClock)}
          min={0}
          max={minutesInDay - STEP_MINUTES}
          step={STEP_MINUTES}
          onChange={onChange}
        />
      </View>
      {HOUR_ROWS.map((hours) => (
        <View key={hours[0]} className="flex-row gap-1">
          {hours.map((hour) => (
            <Chip
              key={hour}
              isEqualWidth
              label={formatHour(hour, uses24HourClock)}
              accessibilityLabel={formatMinuteOfDay(hour * minutesInHour, uses24HourClock)}
              isSelected={hour === Math.floor(minuteOfDay / minutesInHour)}
              onPress={() => onChange(hour * minutesInHour)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}
