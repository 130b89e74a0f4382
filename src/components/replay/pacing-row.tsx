import { router, useLocalSearchParams } from 'expo-router';

import type { Ride } from '@/domain/library/ride';
import type { StoredRouteInputs } from '@/domain/library/route-inputs';
import { useRides } from '@/hooks/rides/use-rides';
import type { ReadyRouteInputs } from '@/hooks/routes/use-route-inputs';
import { formatFullDate } from '@/utils/format-time';

import { ListRow } from '../ui/list-row';

function describePacing(inputs: StoredRouteInputs, ride: Ride | undefined) {
  if (inputs.isPacingRideUnavailable) {
    const cause = ride ? 'can’t be replayed right now' : 'was deleted or has expired';
    return { title: 'Pacing: back on physics', subtitle: `The ride you chose ${cause}.` };
  }
  if (inputs.isReversed && ride) {
    return { title: 'Pacing: physics', subtitle: 'The ride you chose went the other way round.' };
  }
  if (!inputs.replayPace) return { title: 'Pacing: physics' };
  const date = ride ? formatFullDate(ride.startedAt, inputs.geometry.timeZone) : 'a ride';
  return { title: `Pacing: replay of ${date}` };
}

/** Shows a route's pacing mode and opens the replay picker. */
export function PacingRow({ route, inputs }: Pick<ReadyRouteInputs, 'route' | 'inputs'>) {
  const params = useLocalSearchParams<{ id: string; start?: string }>();
  const ride = useRides().data?.find(({ id }) => id === route.pacingRideId);
  return (
    <ListRow
      {...describePacing(inputs, ride)}
      icon={inputs.replayPace ? 'replay' : 'speed'}
      onPress={() => router.navigate({ pathname: '/route/[id]/replay', params })}
    />
  );
}
