import { minutesInHour } from 'date-fns/constants';

import type { TimeWindow } from '@/domain/schedule/riding-hours';

function createTimeWindow(fromHour: number, toHour: number): TimeWindow {
  return { fromMinute: fromHour * minutesInHour, toMinute: toHour * minutesInHour };
}

export const TIME_WINDOW_PRESETS = {
  Morning: createTimeWindow(6, 12),
  Daytime: createTimeWindow(8, 18),
  Evening: createTimeWindow(17, 22),
};
