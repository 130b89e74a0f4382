import { isWeekend } from 'date-fns/isWeekend';

import { getCalendarDate, getInstant, getLocalTime } from './local-time';

/** Minutes of the day, with `fromMinute` before `toMinute`. */
export interface TimeWindow {
  fromMinute: number;
  toMinute: number;
}

/** When the rider is free. A null window means at any time. */
export interface RidingHours {
  weekdays: TimeWindow | null;
  weekends: TimeWindow | null;
}

export const DEFAULT_RIDING_HOURS: RidingHours = { weekdays: null, weekends: null };

/** Whether a ride both starts and finishes inside the window of the day on which it starts. */
export function isWithinRidingHours(
  { startAt, finishAt }: { startAt: number; finishAt: number },
  { weekdays, weekends }: RidingHours,
  timeZone: string,
): boolean {
  if (!weekdays && !weekends) return true;
  const { epochDay, minuteOfDay } = getLocalTime(startAt, timeZone);
  const timeWindow = isWeekend(getCalendarDate(epochDay)) ? weekends : weekdays;
  if (!timeWindow) return true;
  return (
    minuteOfDay >= timeWindow.fromMinute &&
    finishAt <= getInstant({ epochDay, minuteOfDay: timeWindow.toMinute }, timeZone)
  );
}
