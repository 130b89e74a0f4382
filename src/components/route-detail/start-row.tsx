import { compact } from 'es-toolkit';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import type { Verdict } from '@/domain/verdict/verdict';
import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime, formatForeignTimeZone } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { describeRideTiming } from '@/utils/route-detail/ride-timing-text';

import { StartPickerSheet } from '../start-picker/start-picker-sheet';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';
import { useTheme } from '../ui/use-theme';

function ChangeIndicator({ isBusy }: { isBusy: boolean }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <View>
      {/* Hidden instead of removed, so that the text beside it does not reflow. */}
      <View style={{ opacity: isBusy ? 0 : 1 }}>
        {hasLargeText ? (
          <Icon name="edit" color="link" />
        ) : (
          <Text variant="smallStrong" color="link">
            Change
          </Text>
        )}
      </View>
      {isBusy && <ActivityIndicator color={colors.ink} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

interface StartRowProps {
  startAt: number;
  timeZone: string;
  /** Null without a forecast, when the duration is unknown. */
  verdict: Verdict | null;
  isComputing: boolean;
  onChange: (startAt: number) => void;
}

export function StartRow({ startAt, timeZone, verdict, isComputing, onChange }: StartRowProps) {
  const now = useNow();
  const region = useRegion();
  const [isPicking, setIsPicking] = useState(false);
  const clockFormat = { ...region, timeZone };
  const start = formatDayAndTime(startAt, clockFormat, now);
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
          <Text variant="subheading">{preventUnitBreaks(start)}</Text>
          {details.length > 0 && (
            <Text variant="small" color="muted">
              {joinDetails(details)}
            </Text>
          )}
        </View>
        <ChangeIndicator isBusy={isComputing} />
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
