import { router } from 'expo-router';

import type { Route } from '@/domain/library/route';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';

export function SavedRideCard({ route, isNewRoute }: { route: Route; isNewRoute: boolean }) {
  return (
    <>
      <EmptyState
        icon="check"
        title={isNewRoute ? 'Route and ride saved' : 'Ride added'}
        message={route.name}
      >
        <Button label="See the forecast" onPress={() => router.replace(`/route/${route.id}`)} />
      </EmptyState>
      <ListGroup>
        <ListRow
          icon="replay"
          title="Replay this ride"
          subtitle="Forecast this route with the pace and stops that you recorded."
          onPress={() => router.replace(`/route/${route.id}/replay`)}
        />
        <ListRow
          icon="speed"
          title="Learn from my rides"
          subtitle="Time every route by how you really ride the flat, the climbs and the descents."
          onPress={() => router.navigate('/learn-pace')}
        />
      </ListGroup>
    </>
  );
}
