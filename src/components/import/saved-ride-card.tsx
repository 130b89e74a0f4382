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
        message={`To forecast “${route.name}” with this ride’s pace and stops, pick the ride under Pacing.`}
      >
        <Button label="See the forecast" onPress={() => router.replace(`/route/${route.id}`)} />
      </EmptyState>
      <ListGroup>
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
