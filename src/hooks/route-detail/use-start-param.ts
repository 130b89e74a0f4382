import { router, useLocalSearchParams } from 'expo-router';

import { parseStartParam } from '@/domain/route-detail/parse-start-param';
import { getDefaultStart } from '@/domain/schedule/week-starts';

import { useNow } from '../use-now';

/** The start in the screen's `start` URL parameter, or else the next full hour in `timeZone`. */
export function useStartParam(timeZone: string) {
  const { start } = useLocalSearchParams();
  const now = useNow();
  const chosenStartAt = parseStartParam(start);
  return {
    chosenStartAt,
    startAt: chosenStartAt ?? getDefaultStart(now, timeZone),
    setStartAt: (startAt: number) => router.setParams({ start: String(startAt) }),
  };
}
