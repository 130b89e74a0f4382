import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ReadyRouteInputs } from '@/hooks/routes/use-route-inputs';
import { useWeekScores } from '@/hooks/scores/use-week-scores';
import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatForeignTimeZone } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';

import { DayHeadings, HeatmapGrid } from './heatmap-grid';
import { HeatmapLegend } from './heatmap-legend';
import { WeatherAttribution } from '../attribution/weather-attribution';
import { ForecastAgeBanner } from '../forecast/forecast-age-banner';
import { ForecastUnavailable } from '../forecast/forecast-unavailable';
import { playSelectionHaptic } from '../ui/haptics';
import { LoadingState } from '../ui/loading-state';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function WeekHeatmap({ routeInputs }: { routeInputs: ReadyRouteInputs }) {
  const { route, inputs, forecastRefresh } = routeInputs;
  const { timeZone } = inputs.geometry;
  const insets = useSafeAreaInsets();
  const now = useNow();
  const region = useRegion();
  const clockFormat = { ...region, timeZone };
  const foreignTimeZone = formatForeignTimeZone(timeZone, region.timeZone, now);
  const { days, bestStart, hasNoForecast } = useWeekScores(routeInputs, now);
  const upcomingSummaries = compact(days.flatMap((day) => day.summaries)).filter(
    ({ startAt }) => startAt >= now,
  );

  const selectStart = (start: number) => {
    playSelectionHaptic();
    router.dismissTo({ pathname: '/route/[id]', params: { id: route.id, start } });
  };

  if (hasNoForecast) {
    return (
      <Screen>
        {forecastRefresh.isRefreshing ? (
          <LoadingState label="Checking the weather…" />
        ) : (
          <ForecastUnavailable refresh={forecastRefresh} />
        )}
      </Screen>
    );
  }
  return (
    <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={{ paddingBottom: insets.bottom }}>
      <View className="gap-3 px-4 pb-1 pt-2">
        <ForecastAgeBanner
          fetchedAt={route.forecast?.fetchedAt ?? null}
          refresh={forecastRefresh}
        />
        <View>
          <Text variant="heading" numberOfLines={2}>
            {route.name}
          </Text>
          <Text variant="small" color="muted">
            {joinDetails(['Tap a score to start at that time', foreignTimeZone])}
          </Text>
        </View>
      </View>
      <View>
        <DayHeadings days={days} timeZone={timeZone} />
      </View>
      <HeatmapGrid
        days={days}
        bestStartAt={bestStart?.startAt}
        clockFormat={clockFormat}
        now={now}
        onSelect={selectStart}
      />
      <View className="p-4">
        <HeatmapLegend summaries={upcomingSummaries} />
        <WeatherAttribution />
      </View>
    </ScrollView>
  );
}
