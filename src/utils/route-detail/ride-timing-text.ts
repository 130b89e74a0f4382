import { secondsInMinute } from 'date-fns/constants';

import type { Verdict } from '@/domain/verdict/verdict';

import { formatDuration, formatRideTime } from '../format-time';

/**
 * Counts the minutes that a clock advances by, so that start plus duration is the finish. With
 * `precedingTimeS`, the moving time of the earlier legs, the legs add up to the whole ride.
 */
export function formatMovingTime(movingTimeS: number, precedingTimeS = 0): string {
  const minuteCount = Math.floor(
    ((precedingTimeS % secondsInMinute) + movingTimeS) / secondsInMinute,
  );
  return minuteCount === 0 ? 'Under 1 min' : formatDuration(minuteCount * secondsInMinute);
}

/** The moving time and the finish: ["2 h 45 min", "finish 12:45"], or "2 h 45 min plus stops". */
export function describeRideTiming(
  { startAt, finishAt, elapsedTimeS, movingTimeS, timeZone }: Verdict,
  uses24HourClock: boolean,
): string[] {
  const hasStops = Math.round(elapsedTimeS - movingTimeS) > 0;
  return [
    formatMovingTime(movingTimeS) + (hasStops ? ' plus stops' : ''),
    `finish\u00A0${formatRideTime(finishAt, { timeZone, uses24HourClock }, startAt)}`,
  ];
}
