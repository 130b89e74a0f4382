import { queryOptions, skipToken, useQueries, useQuery } from '@tanstack/react-query';
import { compact } from 'es-toolkit';

import { prepareRoute } from '@/domain/pacing/prepare-route';
import { selectBestRide } from '@/domain/schedule/best-start';
import { scoreStarts } from '@/domain/schedule/score-starts';
import { listWeekDays, type WeekDay } from '@/domain/schedule/week-starts';
import type { StartSummary } from '@/domain/verdict/verdict';
import { runInSlices } from '@/services/scheduling/run-in-slices';

import { CALCULATION_OPTIONS } from '../query/calculation-options';
import type { ReadyRouteInputs } from '../routes/use-route-inputs';
import { useSettings } from '../settings/use-settings';

export interface ScoredDay extends WeekDay {
  /** One entry for each of `starts`. Undefined until the day is scored. */
  summaries: (StartSummary | null)[] | undefined;
}

/** Scores a route's week one day at a time, so that the first days show before the last. */
export function useWeekScores({ route, inputs, inputsKey }: ReadyRouteInputs, now: number) {
  const { ridingHours } = useSettings();
  const { forecast, geometry } = inputs;
  const { data: preparedRoute } = useQuery({
    ...CALCULATION_OPTIONS,
    queryKey: ['prepared-route', route.id, inputsKey],
    queryFn: forecast ? ({ signal }) => runInSlices(prepareRoute(inputs), { signal }) : skipToken,
  });
  const weekDays = listWeekDays(now, geometry.timeZone);
  const dayQueries = useQueries({
    queries: weekDays.map(({ epochDay, starts }) =>
      queryOptions({
        queryKey: ['day-scores', route.id, inputsKey, epochDay],
        queryFn: preparedRoute
          ? ({ signal }) => runInSlices(scoreStarts(preparedRoute, starts), { signal })
          : skipToken,
        throwOnError: true,
      }),
    ),
  });

  const days: ScoredDay[] = weekDays.map((day, index) => ({
    ...day,
    summaries: dayQueries[index]?.data,
  }));
  const summaries = compact(days.flatMap((day) => day.summaries));
  const bestRide = selectBestRide([{ ...geometry, summaries }], { now, ridingHours });
  const isComplete = days.every((day) => day.summaries);
  return {
    days,
    bestStart: isComplete && bestRide.kind === 'found' ? bestRide.summary : null,
    hasNoForecast: !forecast || (isComplete && bestRide.kind === 'no-forecast'),
  };
}
