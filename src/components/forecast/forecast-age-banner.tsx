import { isForecastStale } from '@/domain/forecast/forecast-age';
import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/format-time';

import { Banner } from '../ui/banner';
import { Text } from '../ui/text';

interface ForecastAgeBannerProps {
  /** Of the oldest forecast on the screen. Null when there is none. */
  fetchedAt: number | null;
  refresh: ForecastRefresh;
}

/** Says why the forecast is not current, and how old it is. Renders nothing while it is current. */
export function ForecastAgeBanner({ fetchedAt, refresh }: ForecastAgeBannerProps) {
  const isOnline = useIsOnline();
  const now = useNow();
  const age =
    fetchedAt === null ? 'No forecast saved yet' : `Forecast from ${formatAge(fetchedAt, now)}`;

  if (!isOnline)
    return <Banner tone="warning" icon="offline" title="You’re offline" message={age} />;

  if (refresh.hasFailed) {
    const label = refresh.isRefreshing ? 'Retrying…' : 'Retry';
    return (
      <Banner
        tone="warning"
        title="Couldn’t update"
        message={age}
        action={{ label, onPress: () => void refresh.refresh() }}
      />
    );
  }

  if (fetchedAt === null || refresh.isRefreshing || !isForecastStale(fetchedAt, now)) return null;
  // Weather models update only every few hours, so this age is normal and needs no warning.
  return (
    <Text variant="caption" color="muted" className="text-center">
      {age}
    </Text>
  );
}
