import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import { View } from 'react-native';

import type { TimeWindow } from '@/domain/schedule/riding-hours';
import { START_HOURS } from '@/domain/schedule/week-starts';
import { useRegion } from '@/hooks/units/use-region';
import { formatMinuteOfDay } from '@/utils/format-time';

import { DayTimeline } from './day-timeline';
import { TIME_WINDOW_PRESETS } from './time-window-presets';
import { Chip } from '../ui/chip';
import { Stepper } from '../ui/stepper';

const STEP_MINUTES = 30;
const MIN_WINDOW_MINUTES = 60;
const FIRST_START_MINUTE = Math.min(...START_HOURS) * minutesInHour;
const LAST_START_MINUTE = Math.max(...START_HOURS) * minutesInHour;

interface TimeWindowEditorProps {
  timeWindow: TimeWindow;
  onChange: (timeWindow: TimeWindow) => void;
}

export function TimeWindowEditor({ timeWindow, onChange }: TimeWindowEditorProps) {
  const { uses24HourClock } = useRegion();
  const { fromMinute, toMinute } = timeWindow;
  return (
    <View className="gap-3 p-4">
      <DayTimeline {...timeWindow} />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(TIME_WINDOW_PRESETS).map(([label, preset]) => (
          <View key={label} className="grow">
            <Chip
              label={label}
              isSelected={isEqual(preset, timeWindow)}
              onPress={() => onChange(preset)}
            />
          </View>
        ))}
      </View>
      <Stepper
        label="Leave from"
        value={fromMinute}
        valueText={formatMinuteOfDay(fromMinute, uses24HourClock)}
        min={FIRST_START_MINUTE}
        max={Math.min(LAST_START_MINUTE, toMinute - MIN_WINDOW_MINUTES)}
        step={STEP_MINUTES}
        onChange={(minute) => onChange({ fromMinute: minute, toMinute })}
      />
      <Stepper
        label="Home by"
        value={toMinute}
        valueText={formatMinuteOfDay(toMinute, uses24HourClock)}
        min={fromMinute + MIN_WINDOW_MINUTES}
        max={minutesInDay}
        step={STEP_MINUTES}
        onChange={(minute) => onChange({ fromMinute, toMinute: minute })}
      />
    </View>
  );
}
