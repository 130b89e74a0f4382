import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SCENE_COLORS, SKY_COLORS } from '@/constants/scene-colors';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { formatDate, formatForeignTimeZone, formatWeekday } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { describeRideTiming } from '@/utils/route-detail/ride-timing-text';
import { formatDistance } from '@/utils/units/format-measurement';

import { WEATHER_CREDIT } from '../attribution/weather-attribution';
import { useRideTimeFormatter } from '../route-detail/use-ride-time-formatter';
import { VerdictSummary } from '../route-detail/verdict-summary';
import { Text } from '../ui/text';

const NO_BREAK_SPACE = '\u00A0';
const TEXT_ON_SKY = { color: SCENE_COLORS.paper };

interface PosterProps {
  title: string;
  detail: RouteDetail;
  /** The picture. */
  children: ReactNode;
}

export function Poster({ title, detail: { verdict, scene }, children }: PosterProps) {
  const units = useUnits();
  const region = useRegion();
  const formatTime = useRideTimeFormatter(verdict);
  const { startAt, timeZone } = verdict;
  const facts = compact([
    formatDistance(verdict.distanceM, units),
    ...describeRideTiming(verdict, region.uses24HourClock),
    formatForeignTimeZone(timeZone, region.timeZone, startAt),
  ]);
  return (
    <>
      <View
        className="border-b-keyline border-outline"
        style={{ backgroundColor: SKY_COLORS[scene.sky].sky }}
      >
        <View className="px-4 pb-2 pt-3">
          <Text variant="subheading" numberOfLines={2} style={TEXT_ON_SKY}>
            {title}
          </Text>
          {/* A date, because "Tomorrow" is wrong by the time that the image is read. */}
          <Text variant="title" style={TEXT_ON_SKY}>
            {formatWeekday(startAt, timeZone, 'short')} {formatDate(startAt, timeZone)},{' '}
            {formatTime(startAt).replace(' ', NO_BREAK_SPACE)}
          </Text>
          <Text variant="smallStrong" style={TEXT_ON_SKY}>
            {joinDetails(facts)}
          </Text>
        </View>
        {children}
      </View>
      <VerdictSummary verdict={verdict} />
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-ink px-4 py-2">
        <Text variant="subheading" color="ground">
          Ridevane
        </Text>
        <Text variant="caption" color="ground">
          {WEATHER_CREDIT.label}
        </Text>
      </View>
    </>
  );
}
