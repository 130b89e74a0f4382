import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { decodeOutline } from '@/domain/library/outline';
import type { Route } from '@/domain/library/route';
import type { StartSummary } from '@/domain/verdict/verdict';
import { useForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { useNow } from '@/hooks/use-now';
import { describeRouteSize } from '@/utils/describe-route-size';
import { formatForeignTimeZone } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { SOURCE_LABELS } from '@/utils/source-labels';

import { MissingForecastNote } from './missing-forecast-note';
import { openRoute } from './open-route';
import { RowNote } from './row-note';
import { ScoreChip } from './score-chip';
import { UpcomingChips } from './upcoming-chips';
import { RouteOutline } from '../route-art/route-outline';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface RowScoresProps {
  route: Route;
  /** One start to show in place of the next 48 hours. Null when the forecast does not cover it. */
  summary?: StartSummary | null;
}

function RowScores({ route, summary }: RowScoresProps) {
  const refresh = useForecastRefresh([route], 'high');
  const { track, timeZone } = route;
  if (!track || timeZone === null)
    return <RowNote text="Open for forecast" onPress={() => openRoute(route.id)} />;
  if (summary === undefined)
    return <UpcomingChips route={route} timeZone={timeZone} refresh={refresh} />;
  if (summary === null) return <MissingForecastNote refresh={refresh} />;
  return <ScoreChip isRanked route={route} timeZone={timeZone} summary={summary} />;
}

type RouteRowProps = RowScoresProps &
  Pick<PressableProps, 'accessibilityActions' | 'onAccessibilityAction' | 'onLongPress'> & {
    trailing?: ReactNode;
  };

export function RouteRow({ route, summary, trailing, ...pressableProps }: RouteRowProps) {
  const units = useUnits();
  const region = useRegion();
  const now = useNow();
  const details = joinDetails([
    describeRouteSize(route, units),
    SOURCE_LABELS[route.source],
    route.timeZone && formatForeignTimeZone(route.timeZone, region.timeZone, now),
  ]);
  return (
    <Card>
      <View className="flex-row items-center">
        <Pressable
          role="button"
          onPress={() => openRoute(route.id)}
          className="flex-1 flex-row items-center gap-3 p-3 active:opacity-60"
          {...pressableProps}
        >
          <View className="rounded-control bg-inset">
            <RouteOutline positions={decodeOutline(route.outline)} width={56} />
          </View>
          <View className="flex-1 gap-0.5">
            <Text variant="subheading" numberOfLines={2}>
              {route.name}
            </Text>
            <Text variant="small" color="muted">
              {details}
            </Text>
          </View>
        </Pressable>
        {trailing}
      </View>
      <View className="flex-row flex-wrap gap-2 px-3 pb-3">
        <RowScores route={route} summary={summary} />
      </View>
    </Card>
  );
}
