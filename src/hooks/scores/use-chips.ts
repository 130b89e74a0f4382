import { useQuery } from '@tanstack/react-query';

import type { Route } from '@/domain/library/route';
import { selectChips } from '@/domain/schedule/best-start';
import { listWeekDays } from '@/domain/schedule/week-starts';

import { useScoresQuery } from './use-scores-query';
import { useSettings } from '../settings/use-settings';
import { useNow } from '../use-now';

/** The next 48 hours touch at most three calendar days. */
const CHIP_DAY_COUNT = 3;

export function useChips(route: Route, timeZone: string) {
  const now = useNow();
  const { ridingHours } = useSettings();
  const buildScoresQuery = useScoresQuery('high');
  const starts = listWeekDays(now, timeZone)
    .slice(0, CHIP_DAY_COUNT)
    .flatMap((day) => day.starts);
  const { data: summaries = [], status } = useQuery(buildScoresQuery(route, starts));
  return {
    status,
    chips: selectChips({ distanceM: route.distanceM, timeZone, summaries }, { now, ridingHours }),
    hasScoredStart: summaries.some(({ startAt }) => startAt >= now),
  };
}
