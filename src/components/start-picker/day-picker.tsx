import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { getCalendarDate } from '@/domain/schedule/local-time';
import { listWeekDays } from '@/domain/schedule/week-starts';
import { formatDay } from '@/utils/format-time';

import { playSelectionHaptic } from '../ui/haptics';
import { Text } from '../ui/text';

interface DayPickerProps {
  selectedEpochDay: number;
  timeZone: string;
  now: number;
  onChange: (epochDay: number) => void;
}

export function DayPicker({ selectedEpochDay, timeZone, now, onChange }: DayPickerProps) {
  return (
    <View role="radiogroup" aria-label="Day" className="flex-row gap-[3px]">
      {listWeekDays(now, timeZone).map(({ epochDay, starts: [time = now] }) => {
        const isSelected = epochDay === selectedEpochDay;
        return (
          <Pressable
            key={epochDay}
            role="radio"
            aria-label={formatDay(time, timeZone, now)}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(epochDay);
            }}
            className={clsx(
              'min-h-14 flex-1 items-center justify-center rounded-control border-keyline active:opacity-60',
              isSelected ? 'border-ink bg-ink' : 'border-outline bg-card',
            )}
          >
            <Text
              variant="caption"
              color={isSelected ? 'ground' : 'muted'}
              maxFontSizeMultiplier={1.2}
            >
              {formatDay(time, timeZone, now, 'short')}
            </Text>
            <Text
              variant="subheading"
              maxFontSizeMultiplier={1.4}
              color={isSelected ? 'ground' : 'ink'}
            >
              {getCalendarDate(epochDay).getDate()}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
