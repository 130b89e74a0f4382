import { sortBy } from 'es-toolkit';
import { useState } from 'react';

import type { Route } from '@/domain/library/route';
import type { PlannedStop } from '@/domain/pacing/planned-stop';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { convertDirection } from '@/utils/route-detail/stop-draft';
import { describeStopDeparture } from '@/utils/route-detail/stop-text';
import { formatDistanceMarker } from '@/utils/units/format-measurement';

import { StopSheet } from './stop-sheet';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';

interface PlannedStopListProps {
  route: Route;
  /** In the route's saved direction. */
  turnM: number;
}

/** Keeps stops editable without a timetable: they can be why the ride outlasts the forecast. */
export function PlannedStopList({ route, turnM }: PlannedStopListProps) {
  const units = useUnits();
  const { uses24HourClock } = useRegion();
  const [editedStopId, setEditedStopId] = useState<string | null>(null);
  if (route.plannedStops.length === 0) return null;

  const context = { routeDistanceM: route.distanceM, isReversed: route.isReversed, units };
  const getRiddenDistanceM = ({ location }: PlannedStop) =>
    convertDirection(location.kind === 'turn' ? turnM : location.distanceM, context);
  return (
    <Section title="Stops">
      <ListGroup>
        {sortBy(route.plannedStops, [getRiddenDistanceM]).map((stop) => (
          <ListRow
            key={stop.id}
            icon="stop"
            title={`Stop at ${formatDistanceMarker(getRiddenDistanceM(stop), units)}`}
            subtitle={describeStopDeparture(stop.departure, uses24HourClock)}
            onPress={() => setEditedStopId(stop.id)}
          />
        ))}
      </ListGroup>
      {editedStopId !== null && (
        <StopSheet
          route={route}
          turnM={turnM}
          stopId={editedStopId}
          onClose={() => setEditedStopId(null)}
        />
      )}
    </Section>
  );
}
