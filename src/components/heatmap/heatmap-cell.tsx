import { clsx } from 'clsx';
import { compact } from 'es-toolkit';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import type { StartSummary } from '@/domain/verdict/verdict';

import { getWarningIcon } from '../score/warning-icon';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

const CELL_CLASS_NAME = 'h-[46px] p-[1.5px]';

/** A start that is past, not yet scored or beyond the forecast. */
export const EmptyCell = memo(function EmptyCell({ label }: { label: string }) {
  return (
    <Pressable disabled role="button" aria-label={label} className={CELL_CLASS_NAME}>
      <View className="flex-1 rounded-md bg-inset" />
    </Pressable>
  );
});

interface ScoreCellProps {
  label: string;
  summary: StartSummary;
  isBest: boolean;
  isOutsideRidingHours: boolean;
  onSelect: (startAt: number) => void;
}

export const ScoreCell = memo(function ScoreCell({
  label,
  summary,
  isBest,
  isOutsideRidingHours,
  onSelect,
}: ScoreCellProps) {
  const { colors } = useTheme();
  const bandColor = colors[summary.band];
  const warningIcon = getWarningIcon(summary);
  // A dimmed cell loses its fill, not its opacity, so that its score keeps its contrast.
  const isDimmed = !isBest && (isOutsideRidingHours || summary.isDepartureMissed);
  const textColor = isDimmed ? 'muted' : 'onInk';
  const notes = [
    summary.isDark && 'partly in the dark',
    isOutsideRidingHours && 'outside your riding hours',
    summary.isDepartureMissed && 'too late for your stop',
    isBest && 'best start',
  ];
  return (
    <Pressable
      role="button"
      aria-label={compact([label, ...notes]).join(', ')}
      onPress={() => onSelect(summary.startAt)}
      className={clsx(CELL_CLASS_NAME, 'active:opacity-60')}
    >
      <View
        className="flex-1 items-center justify-center rounded-md"
        style={[
          isDimmed ? { borderColor: bandColor, borderWidth: 1 } : { backgroundColor: bandColor },
          isBest && { backgroundColor: colors.accent, borderColor: colors.ink, borderWidth: 2 },
        ]}
      >
        <Text variant="smallStrong" color={textColor} maxFontSizeMultiplier={1.3}>
          {summary.score}
        </Text>
        <View className="flex-row">
          {isBest && <Icon name="best" size={13} color={textColor} />}
          {summary.isDark && <Icon name="dark" size={13} color={textColor} />}
          {warningIcon && warningIcon !== 'dark' && (
            <View className="rounded-full bg-onInk p-px">
              <Icon name={warningIcon} size={12} color="fair" />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
});
