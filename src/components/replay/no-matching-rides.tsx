import { router } from 'expo-router';

import { MIN_MATCH_RATIO } from '@/domain/ride/match-recording';
import { useRides } from '@/hooks/rides/use-rides';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

export function NoMatchingRides() {
  const { data: rides = [] } = useRides();
  const hasPlatformRides = rides.some(({ source }) => source !== 'file');
  return (
    <EmptyState
      icon="replay"
      title={rides.length > 0 ? 'None of your rides match' : 'No recorded rides yet'}
      message={`A ride shows up here when it follows at least ${100 * MIN_MATCH_RATIO}% of this route, in the same direction and without a long detour or extra laps.`}
    >
      <Button icon="import" label="Import a ride" onPress={() => router.navigate('/import')} />
      {!hasPlatformRides && (
        <Button
          variant="secondary"
          icon="link"
          label="Open Connections"
          onPress={() => router.navigate('/connections')}
        />
      )}
    </EmptyState>
  );
}
