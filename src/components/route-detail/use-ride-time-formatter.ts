import type { Verdict } from '@/domain/verdict/verdict';
import { useRegion } from '@/hooks/units/use-region';
import { formatRideTime } from '@/utils/format-time';

/** Formats an instant of a ride in the route's time zone and the phone's clock style. */
export function useRideTimeFormatter({ timeZone, startAt }: Verdict): (time: number) => string {
  const { uses24HourClock } = useRegion();
  return (time) => formatRideTime(time, { timeZone, uses24HourClock }, startAt);
}
