import type { StartSummary } from '@/domain/verdict/verdict';

import { getHeadline } from './headline';
import { type ClockFormat, formatDayAndTime } from '../format-time';

/** "Saturday 08:00, score 86, Good": what a screen reader says for a chip or a cell. */
export function describeStart(
  summary: StartSummary,
  clockFormat: ClockFormat,
  now: number,
): string {
  return `${formatDayAndTime(summary.startAt, clockFormat, now)}, score ${summary.score}, ${getHeadline(summary)}`;
}
