import { secondsInMinute } from 'date-fns/constants';

import type { Verdict } from '@/domain/verdict/verdict';

import { formatDuration, formatRideTime } from '../format-time';

/** The duration and the finish: ["2 h 45 min", "finish 12:45"]. */
export function describeRideTiming(
  { startAt, finishAt, elapsedTimeS, timeZone }: Verdict,
  uses24HourClock: boolean,
): string[] {
  return [
    // A clock drops its seconds, so the duration must too for the figures to add up.
    formatDuration(elapsedTimeS - (elapsedTimeS % secondsInMinute)),
    `finish ${formatRideTime(finishAt, { timeZone, uses24HourClock }, startAt)}`,
  ];
}
