import { Pressable, View } from 'react-native';

import type { Route } from '@/domain/library/route';
import type { StartSummary } from '@/domain/verdict/verdict';
import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatDay, formatRideTime, formatTime } from '@/utils/format-time';
import { getHeadline } from '@/utils/verdict/headline';
import { describeStart } from '@/utils/verdict/start-text';

import { openRoute } from './open-route';
import { getWarningIcon } from '../score/warning-icon';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

interface ScoreChipProps {
  route: Route;
  timeZone: string;
  summary: StartSummary;
  /** Every row of a ranking has the same start, so the chip shows its headline and finish instead. */
  isRanked?: boolean;
}

export function ScoreChip({ route, timeZone, summary, isRanked }: ScoreChipProps) {
  const { colors } = useTheme();
  const now = useNow();
  const clockFormat = { ...useRegion(), timeZone };
  const warningIcon = getWarningIcon(summary);
  const { startAt, finishAt } = summary;
  const [title, subtitle] = isRanked
    ? [getHeadline(summary), `Finish ${formatRideTime(finishAt, clockFormat, startAt)}`]
    : [formatDay(startAt, timeZone, now, 'short'), formatTime(startAt, clockFormat)];
  return (
    <Pressable
      role="button"
      aria-label={`${route.name}, ${describeStart(summary, clockFormat, now)}`}
      onPress={() => openRoute(route.id, startAt)}
      className="min-h-11 grow flex-row items-center justify-between gap-1 rounded-control border-keyline border-onInk px-2 py-1 active:opacity-60"
      style={{ backgroundColor: colors[summary.band] }}
    >
      <View>
        <Text variant="caption" color="onInk" className="font-bold">
          {title}
        </Text>
        <Text variant="caption" color="onInk">
          {subtitle}
        </Text>
      </View>
      <Text variant="subheading" color="onInk">
        {summary.score}
      </Text>
      {warningIcon && (
        <View className="absolute -right-1.5 -top-2.5 size-[22px] items-center justify-center rounded-full bg-ink">
          <Icon name={warningIcon} size={15} color="ground" />
        </View>
      )}
    </Pressable>
  );
}
