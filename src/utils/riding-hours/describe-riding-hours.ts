import type { RidingHours, TimeWindow } from '@/domain/schedule/riding-hours';

import { formatMinuteOfDay } from '../format-time';

/** "17:00–21:00", or "any time". */
function formatTimeWindow(timeWindow: TimeWindow | null, uses24HourClock: boolean): string {
  if (!timeWindow) return 'any time';
  return [timeWindow.fromMinute, timeWindow.toMinute]
    .map((minute) => formatMinuteOfDay(minute, uses24HourClock))
    .join('–');
}

export function describeRidingHours({ weekdays, weekends }: RidingHours, uses24HourClock: boolean) {
  if (!weekdays && !weekends) return 'Any time';
  return (
    `Weekdays ${formatTimeWindow(weekdays, uses24HourClock)}\n` +
    `Weekends ${formatTimeWindow(weekends, uses24HourClock)}`
  );
}
