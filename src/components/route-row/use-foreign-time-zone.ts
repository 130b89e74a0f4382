import { useRegion } from '@/hooks/units/use-region';
import { useNow } from '@/hooks/use-now';
import { formatForeignTimeZone } from '@/utils/format-time';

/** The name of a route's time zone, or null when the phone's clock shows the same time. */
export function useForeignTimeZone(timeZone: string | null): string | null {
  const phoneTimeZone = useRegion().timeZone;
  const now = useNow();
  return timeZone === null ? null : formatForeignTimeZone(timeZone, phoneTimeZone, now);
}
