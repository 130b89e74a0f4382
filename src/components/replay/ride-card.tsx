import { View } from 'react-native';

import type { MatchingRide } from '@/hooks/rides/use-matching-rides';
import { useUnits } from '@/hooks/units/use-units';
import { formatDuration, formatFullDate, formatWeekday } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { describeRecordedStops } from '@/utils/ride/describe-recorded-stops';
import { formatDistance, formatSpeedMs } from '@/utils/units/format-measurement';

import { DeleteRideButton } from './delete-ride-button';
import { StopStrip } from './stop-strip';
import { PlatformAttribution } from '../connections/platform-attribution';
import { Card } from '../ui/card';
import { RadioRow } from '../ui/radio-row';
import { Text } from '../ui/text';

interface RideCardProps extends MatchingRide {
  timeZone: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RideCard({ ride, stops, timeZone, isSelected, onSelect }: RideCardProps) {
  const units = useUnits();
  const date = formatFullDate(ride.startedAt, timeZone);
  const figures = [
    formatDuration(ride.elapsedTimeS),
    formatDistance(ride.distanceM, units),
    formatSpeedMs(ride.distanceM / ride.movingTimeS, units),
  ];
  return (
    <Card>
      <RadioRow isSelected={isSelected} isDisabled={stops === null} onSelect={onSelect}>
        <View className="gap-1 py-1.5">
          <View className="pr-8">
            <Text variant="subheading">{`${formatWeekday(ride.startedAt, timeZone, 'short')} ${date}`}</Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {ride.name}
            </Text>
          </View>
          <Text variant="bodyStrong">{joinDetails(figures)}</Text>
          {stops && stops.length > 0 && <StopStrip stops={stops} distanceM={ride.distanceM} />}
          {stops && (
            <Text variant="small" color="muted">
              {describeRecordedStops(stops, units)}
            </Text>
          )}
        </View>
      </RadioRow>
      {!stops && (
        <Text variant="small" color="danger" className="px-4 pb-3">
          This ride can’t be read. Delete it and import its file again.
        </Text>
      )}
      {/* A platform ride has no delete button, because the next sync would bring it back. */}
      {ride.source === 'file' ? (
        <View className="absolute right-1.5 top-1.5">
          <DeleteRideButton rideId={ride.id} date={date} />
        </View>
      ) : (
        <View className="border-t border-divider px-4">
          <PlatformAttribution record={ride} />
        </View>
      )}
    </Card>
  );
}
