import { router } from 'expo-router';
import { View } from 'react-native';

import type { RideExclusion } from '@/domain/calibration/ride-exclusion';
import type { CalibrationRide } from '@/hooks/calibration/use-calibration';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { formatFullDate } from '@/utils/format-time';
import { joinDetails } from '@/utils/join-details';
import { formatDistance, formatSpeedMs } from '@/utils/units/format-measurement';

import { DeleteRideButton } from '../replay/delete-ride-button';
import { Button } from '../ui/button';
import { ListGroup } from '../ui/list-group';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';

const EXCLUSION_TEXTS: Record<RideExclusion, string> = {
  'too-short': 'Too short to learn from',
  'too-slow': 'Looks like a run or a walk',
  'too-fast': 'Too fast for a bike ride',
  outlier: 'Far from your usual pace',
};

function RideRow({
  ride,
  exclusion,
  isSelected,
  onToggle,
}: CalibrationRide & { onToggle: () => void }) {
  const units = useUnits();
  const date = formatFullDate(ride.startedAt, useRegion().timeZone);
  const details = exclusion
    ? [EXCLUSION_TEXTS[exclusion]]
    : [
        formatDistance(ride.distanceM, units),
        formatSpeedMs(ride.distanceM / ride.movingTimeS, units),
      ];
  return (
    <View className="flex-row items-center pr-1">
      <View className="-mr-3 flex-1">
        <SwitchRow
          title={ride.name}
          subtitle={joinDetails([date, ...details])}
          value={isSelected && exclusion === null}
          isDisabled={exclusion !== null}
          onChange={onToggle}
        />
      </View>
      <DeleteRideButton rideId={ride.id} date={date} />
    </View>
  );
}

interface CalibrationRidesProps {
  rides: CalibrationRide[];
  onToggle: (rideId: string) => void;
}

export function CalibrationRides({ rides, onToggle }: CalibrationRidesProps) {
  return (
    <Section
      title="Rides to learn from"
      footnote="Switch off races, group rides and virtual rides. Only your latest imported files are used, never rides from Strava."
    >
      <ListGroup>
        {rides.map((entry) => (
          <RideRow key={entry.ride.id} {...entry} onToggle={() => onToggle(entry.ride.id)} />
        ))}
      </ListGroup>
      <Button
        variant="secondary"
        icon="import"
        label="Import another ride"
        onPress={() => router.navigate('/import')}
      />
    </Section>
  );
}
