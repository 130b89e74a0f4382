import { router } from 'expo-router';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function AddRouteCard() {
  return (
    <EmptyState
      icon="route"
      title="Add a route"
      message="Import a GPX, TCX or FIT file, or connect Strava or Ride with GPS. You’ll see the wind on every stretch and the best time to go."
    >
      <Button icon="import" label="Import" onPress={() => router.navigate('/import')} />
      <Button
        variant="secondary"
        icon="link"
        label="Connect"
        onPress={() => router.navigate('/connections')}
      />
    </EmptyState>
  );
}
