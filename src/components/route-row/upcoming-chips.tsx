import type { Route } from '@/domain/library/route';
import type { ForecastRefresh } from '@/hooks/forecast/use-forecast-refresh';
import { useChips } from '@/hooks/scores/use-chips';

import { MissingForecastNote } from './missing-forecast-note';
import { openRoute } from './open-route';
import { RowNote } from './row-note';
import { ScoreChip } from './score-chip';

interface UpcomingChipsProps {
  route: Route;
  timeZone: string;
  refresh: ForecastRefresh;
}

/** The best start of each day in the next 48 hours. */
export function UpcomingChips({ route, timeZone, refresh }: UpcomingChipsProps) {
  const { status, chips, hasScoredStart } = useChips(route, timeZone);
  if (status === 'pending') return <RowNote text="Checking the weather…" />;
  if (status === 'error')
    return <RowNote text="This route can’t be read" onPress={() => openRoute(route.id)} />;
  if (!hasScoredStart) return <MissingForecastNote refresh={refresh} />;
  if (chips.length === 0)
    return (
      <RowNote text="No start in 48 h fits your riding hours" onPress={() => openRoute(route.id)} />
    );
  return chips.map((summary) => (
    <ScoreChip key={summary.startAt} route={route} timeZone={timeZone} summary={summary} />
  ));
}
