import { Pressable, View } from 'react-native';

import type { Route } from '@/domain/library/route';
import type { StartSummary } from '@/domain/verdict/verdict';
import { useRidePreview } from '@/hooks/scores/use-ride-preview';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { useNow } from '@/hooks/use-now';
import { formatDayAndTime, formatForeignTimeZone } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { formatDistance } from '@/utils/units/format-measurement';
import { describeBestRideReason } from '@/utils/verdict/best-ride-reason';
import { describeStart } from '@/utils/verdict/start-text';

import { BestRideFrame } from './best-ride-frame';
import { RideHero } from '../route-art/ride-hero';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../route-art/scene-layout';
import { openRoute } from '../route-row/open-route';
import { ScoreStrip } from '../score/score-strip';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

interface BestRideCardProps {
  route: Route;
  summary: StartSummary;
  /** Set while other routes are still being scored. */
  progress?: string;
}

export function BestRideCard({ route, summary, progress }: BestRideCardProps) {
  const units = useUnits();
  const region = useRegion();
  const now = useNow();
  const { data: preview } = useRidePreview(route, summary.startAt);
  const clockFormat = { ...region, timeZone: route.timeZone ?? region.timeZone };
  const foreignTimeZone = formatForeignTimeZone(
    clockFormat.timeZone,
    region.timeZone,
    summary.startAt,
  );
  const reason = preview && describeBestRideReason(preview.verdict, units);
  return (
    <Pressable
      role="button"
      aria-label={`Best ride this week: ${route.name}, ${describeStart(summary, clockFormat, now)}`}
      accessibilityHint={reason ?? undefined}
      onPress={() => openRoute(route.id, summary.startAt)}
      className="active:opacity-80"
    >
      <BestRideFrame progress={progress}>
        <View className="bg-inset" style={{ aspectRatio: SCENE_WIDTH / SCENE_HEIGHT }}>
          {preview && <RideHero scene={preview.scene} />}
        </View>
        <View className="border-t-keyline border-onInk" />
        <ScoreStrip summary={summary} />
        <View className="flex-row items-center gap-2 p-4">
          <View className="flex-1 gap-1">
            <Text variant="title">
              {preventUnitBreaks(formatDayAndTime(summary.startAt, clockFormat, now))}
            </Text>
            {foreignTimeZone !== null && (
              <Text variant="small" color="muted">
                {foreignTimeZone}
              </Text>
            )}
            <Text variant="bodyStrong" numberOfLines={3}>
              {joinDetails([route.name, formatDistance(route.distanceM, units)])}
            </Text>
            <Text color="muted">{preventUnitBreaks(reason ?? ' ')}</Text>
          </View>
          <Icon name="forward" color="muted" />
        </View>
      </BestRideFrame>
    </Pressable>
  );
}
