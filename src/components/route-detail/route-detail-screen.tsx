import { useEffect, useRef } from 'react';
import { type ScrollView, View } from 'react-native';

import { getTurnDistanceM } from '@/domain/route/turn-point';
import { useRouteDetail } from '@/hooks/route-detail/use-route-detail';
import { useStartParam } from '@/hooks/route-detail/use-start-param';
import type { ReadyRouteInputs } from '@/hooks/routes/use-route-inputs';

import { DetailSections } from './detail-sections';
import { RouteHeader } from './route-header';
import { RouteHero } from './route-hero';
import { StartRow } from './start-row';
import { VerdictFooter } from './verdict-footer';
import { VerdictPlaceholder } from './verdict-placeholder';
import { VerdictSummary } from './verdict-summary';
import { ForecastAgeBanner } from '../forecast/forecast-age-banner';
import { PacingRow } from '../replay/pacing-row';
import { PlannedStopList } from '../timetable/planned-stop-list';
import { Card } from '../ui/card';
import { ListGroup } from '../ui/list-group';
import { Screen } from '../ui/screen';

export function RouteDetailScreen({ routeInputs }: { routeInputs: ReadyRouteInputs }) {
  const { route, inputs, forecastRefresh } = routeInputs;
  const { timeZone } = inputs.geometry;
  const { startAt, chosenStartAt, setStartAt } = useStartParam(timeZone);
  const { detail, isComputing } = useRouteDetail(routeInputs, startAt);
  const scrollRef = useRef<ScrollView>(null);
  const verdictBottomRef = useRef(0);

  // The heatmap and the picker are opened from below the score, which is the answer to a new start.
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0 });
  }, [chosenStartAt]);

  const startRow = (
    <StartRow
      startAt={detail?.verdict.startAt ?? startAt}
      timeZone={timeZone}
      verdict={detail?.verdict ?? null}
      isComputing={isComputing}
      onChange={setStartAt}
    />
  );
  const pacingRow = <PacingRow route={route} inputs={inputs} />;
  return (
    <Screen ref={scrollRef}>
      <RouteHeader route={route} sky={detail?.scene.sky ?? null} />
      {detail ? (
        <>
          <View
            className="gap-2"
            onLayout={({ nativeEvent }) => {
              verdictBottomRef.current = nativeEvent.layout.y + nativeEvent.layout.height;
            }}
          >
            <RouteHero route={route} scene={detail.scene} />
            <ForecastAgeBanner
              fetchedAt={route.forecast?.fetchedAt ?? null}
              refresh={forecastRefresh}
            />
            <Card>
              <VerdictSummary verdict={detail.verdict} />
              <View className="border-y border-divider">{startRow}</View>
              {pacingRow}
            </Card>
            <VerdictFooter
              route={route}
              onShowDetail={() => scrollRef.current?.scrollTo({ y: verdictBottomRef.current })}
            />
          </View>
          <DetailSections route={route} detail={detail} />
        </>
      ) : (
        <>
          <VerdictPlaceholder isComputing={isComputing} refresh={forecastRefresh} />
          <ListGroup>
            {startRow}
            {pacingRow}
          </ListGroup>
          <PlannedStopList route={route} turnM={getTurnDistanceM(inputs.geometry)} />
        </>
      )}
    </Screen>
  );
}
