import { millisecondsInHour } from 'date-fns/constants';
import { groupBy } from 'es-toolkit';

import { getLocalTime } from './local-time';
import { isWithinRidingHours, type RidingHours } from './riding-hours';
import type { StartSummary } from '../verdict/verdict';

const CHIP_HORIZON_MILLISECONDS = 48 * millisecondsInHour;

interface ScoredRoute {
  distanceM: number;
  timeZone: string;
  summaries: StartSummary[];
}

interface StartCriteria {
  now: number;
  ridingHours: RidingHours;
}

export type BestRide<Route extends ScoredRoute> =
  | { kind: 'found'; route: Route; summary: StartSummary }
  | { kind: 'all-flagged' | 'outside-riding-hours' | 'no-forecast' };

function compareQuality(first: StartSummary, second: StartSummary): number {
  return (
    Math.sign(first.flags.length) - Math.sign(second.flags.length) ||
    Number(first.isDepartureMissed) - Number(second.isDepartureMissed) ||
    Math.sign(first.cappedConditions.length) - Math.sign(second.cappedConditions.length) ||
    second.score - first.score
  );
}

/** Best first: unflagged, on time for its stops, uncapped, higher score, earlier. */
export function compareStarts(first: StartSummary, second: StartSummary): number {
  return compareQuality(first, second) || first.startAt - second.startAt;
}

function findBestStart({ summaries, timeZone }: ScoredRoute, { now, ridingHours }: StartCriteria) {
  let best: StartSummary | null = null;
  for (const summary of summaries) {
    const isBetter: boolean = summary.startAt >= now && (!best || compareStarts(summary, best) < 0);
    if (isBetter && isWithinRidingHours(summary, ridingHours, timeZone)) best = summary;
  }
  return best;
}

/** The best start of each calendar day in the next 48 hours, in time order. */
export function selectChips(route: ScoredRoute, criteria: StartCriteria): StartSummary[] {
  const summaries = route.summaries.filter(
    ({ startAt }) => startAt <= criteria.now + CHIP_HORIZON_MILLISECONDS,
  );
  const summariesByDay = groupBy(
    summaries,
    ({ startAt }) => getLocalTime(startAt, route.timeZone).epochDay,
  );
  return Object.values(summariesByDay).flatMap(
    (daySummaries) => findBestStart({ ...route, summaries: daySummaries }, criteria) ?? [],
  );
}

export function selectBestRide<Route extends ScoredRoute>(
  routes: Route[],
  criteria: StartCriteria,
): BestRide<Route> {
  const [best] = routes
    .flatMap((route) => {
      const summary = findBestStart(route, criteria);
      return summary ? { route, summary } : [];
    })
    .sort(
      (first, second) =>
        compareQuality(first.summary, second.summary) ||
        second.route.distanceM - first.route.distanceM ||
        first.summary.startAt - second.summary.startAt,
    );
  if (best)
    return best.summary.flags.length > 0 ? { kind: 'all-flagged' } : { kind: 'found', ...best };

  const hasFutureStart = routes.some(({ summaries }) =>
    summaries.some(({ startAt }) => startAt >= criteria.now),
  );
  return { kind: hasFutureStart ? 'outside-riding-hours' : 'no-forecast' };
}
