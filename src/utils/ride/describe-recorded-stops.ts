import { maxBy, sumBy } from 'es-toolkit';

import type { Stop } from '@/domain/ride/recording';
import type { Units } from '@/domain/units/units';

import { formatDuration } from '../format-time';
import { formatDistanceMarker } from '../units/format-measurement';

/** "No stops", "1 stop of 20 min at km 46", "3 stops, 25 min in all, the longest at km 46". */
export function describeRecordedStops(stops: readonly Stop[], units: Units): string {
  const longest = maxBy(stops, (stop) => stop.durationS);
  if (!longest) return 'No stops';

  const total = formatDuration(sumBy(stops, (stop) => stop.durationS));
  const marker = formatDistanceMarker(longest.atM, units);
  return stops.length === 1
    ? `1 stop of ${total} at ${marker}`
    : `${stops.length} stops, ${total} in all, the longest at ${marker}`;
}
