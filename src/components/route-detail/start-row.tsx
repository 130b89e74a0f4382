import { compact } from 'es-toolkit';
import { useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import type { Verdict } from '@/domain/verdict/verdict';
import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime, formatForeignTimeZone } from '@/utils/format-time';
import { describeRideTiming } from '@/utils/route-detail/ride-timing-text';

import { StartPickerSheet } from '../start-picker/start-picker-sheet';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

interface StartRowProps {
  startAt: number;
  timeZone: string;
  /** Null without a forecast, when the duration is unknown. */
  verdict: Verdict | null;
  isComputing: boolean;
  onChange: (startAt: number) => void;
}

export function StartRow({ startAt, timeZone, verdict, isComputing, onChange }: StartRowProps) {
  const { colors } = useTheme();
  const now = useNow();
  const region = useRegion();
  const [isPicking, setIsPicking] = useState(false);
  const clock = { timeZone, uses24HourClock: region.uses24HourClock };
  const start = formatDayAndTime(startAt, clock, now);
  const details = compact([
    ...(verdict ? describeRideTiming(verdict, region.uses24HourClock) : []),
    formatForeignTimeZone(timeZone, region.timeZone, startAt),
  ]);
  return (
    <>
      <Pressable
        role="button"
        aria-label={[`Start ${start}`, ...details].join(', ')}
        accessibilityHint="Changes the start"
        aria-busy={isComputing}
        onPress={() => setIsPicking(true)}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-inset"
      >
        <Icon name="clock" size={22} />
        <View className="flex-1">
          <Text variant="subheading">{start}</Text>
          {details.length > 0 && (
            <Text variant="small" color="muted">
              {details.join(' · ')}
            </Text>
          )}
        </View>
        <View className="min-w-14 items-end">
          {isComputing ? (
            <ActivityIndicator color={colors.ink} />
          ) : (
            <Text variant="smallStrong" color="link">
              Change
            </Text>
          )}
        </View>
      </Pressable>
      {isPicking && (
        <StartPickerSheet
          startAt={startAt}
          timeZone={timeZone}
          onSelect={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
