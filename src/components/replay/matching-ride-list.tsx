import type { Route } from '@/domain/library/route';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import { useIsOnline } from '@/hooks/network/use-is-online';
import { useMatchingRides } from '@/hooks/rides/use-matching-rides';

import { DownloadStatus } from './download-status';
import { NoMatchingRides } from './no-matching-rides';
import { RideCard } from './ride-card';
import { Banner } from '../ui/banner';
import { LoadingState } from '../ui/loading-state';

interface MatchingRideListProps {
  route: Route;
  geometry: RouteGeometry;
  selectedRideId: string | null;
  onSelect: (rideId: string) => void;
}

export function MatchingRideList({
  route,
  geometry,
  selectedRideId,
  onSelect,
}: MatchingRideListProps) {
  const isOnline = useIsOnline();
  const { matches, downloads, isSearching, hasFailed, retry } = useMatchingRides(route, geometry);
  if (hasFailed) {
    return (
      <Banner
        tone="danger"
        message="Couldn’t read your rides."
        action={{ label: 'Retry', onPress: retry }}
      />
    );
  }
  if (!isSearching && downloads.isComplete && matches.length === 0) return <NoMatchingRides />;

  const onlineAction = downloads.isComplete ? 'delete a ride' : 'load your Strava rides';
  return (
    <>
      {!isOnline && (
        <Banner icon="offline" message={`You’re offline. Go online to ${onlineAction}.`} />
      )}
      {matches.map(({ ride, stops }) => (
        <RideCard
          key={ride.id}
          ride={ride}
          stops={stops}
          timeZone={geometry.timeZone}
          isSelected={ride.id === selectedRideId}
          onSelect={() => onSelect(ride.id)}
        />
      ))}
      {isSearching && <LoadingState label="Looking for your rides on this route…" />}
      {!isSearching && isOnline && !downloads.isComplete && (
        <DownloadStatus downloads={downloads} />
      )}
    </>
  );
}
