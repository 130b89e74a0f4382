import { View } from 'react-native';

import { getCalendarDate } from '@/domain/schedule/local-time';
import { isWithinRidingHours } from '@/domain/schedule/riding-hours';
import { START_HOURS } from '@/domain/schedule/week-starts';
import type { ScoredDay } from '@/hooks/scores/use-week-scores';
import { useSettings } from '@/hooks/settings/use-settings';
import { type ClockFormat, formatDayAndTime, formatHour, formatWeekday } from '@/utils/format-time';
import { describeStart } from '@/utils/verdict/start-text';

import { EmptyCell, ScoreCell } from './heatmap-cell';
import { Text } from '../ui/text';

const HOUR_COLUMN_CLASS_NAME = 'w-7';

export function DayHeadings({ days, timeZone }: { days: ScoredDay[]; timeZone: string }) {
  return (
    <View aria-hidden className="flex-row bg-ground px-2 py-1.5">
      <View className={HOUR_COLUMN_CLASS_NAME} />
      {days.map(({ epochDay, starts: [firstStartAt = 0] }) => (
        <View key={epochDay} className="flex-1 items-center">
          <Text variant="label" maxFontSizeMultiplier={1.2}>
            {formatWeekday(firstStartAt, timeZone, 'short')}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
            {getCalendarDate(epochDay).getDate()}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface HeatmapGridProps {
  days: ScoredDay[];
  bestStartAt: number | undefined;
  clockFormat: ClockFormat;
  now: number;
  onSelect: (startAt: number) => void;
}

export function HeatmapGrid({ days, bestStartAt, clockFormat, now, onSelect }: HeatmapGridProps) {
  const { ridingHours } = useSettings();

  const renderCell = ({ summaries }: ScoredDay, startAt: number, index: number) => {
    const summary = summaries?.[index];
    if (!summary || startAt < now) {
      const reason = startAt < now ? 'past' : 'no score yet';
      return (
        <EmptyCell
          key={startAt}
          label={`${formatDayAndTime(startAt, clockFormat, now)}, ${reason}`}
        />
      );
    }
    return (
      <ScoreCell
        key={startAt}
        label={describeStart(summary, clockFormat, now)}
        summary={summary}
        isBest={startAt === bestStartAt}
        isOutsideRidingHours={!isWithinRidingHours(summary, ridingHours, clockFormat.timeZone)}
        onSelect={onSelect}
      />
    );
  };

  return (
    <View className="flex-row px-2">
      <View aria-hidden className={HOUR_COLUMN_CLASS_NAME}>
        {START_HOURS.map((hour) => (
          <View key={hour} className="flex-1 justify-center">
            <Text
              variant="caption"
              color="muted"
              maxFontSizeMultiplier={1.2}
              className="text-center"
            >
              {formatHour(hour, clockFormat.uses24HourClock)}
            </Text>
          </View>
        ))}
      </View>
      {days.map((day) => (
        <View key={day.epochDay} className="flex-1">
          {day.starts.map((startAt, index) => renderCell(day, startAt, index))}
        </View>
      ))}
    </View>
  );
}
