import type { RideExclusion } from '@/domain/calibration/ride-exclusion';
import type { CalibrationRide } from '@/hooks/calibration/use-calibration';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { formatFullDate } from '@/utils/format-time';
import { formatDistance, formatSpeedMs } from '@/utils/units/format-measurement';

import { ListGroup } from '../ui/list-group';
import { Section } from '../ui/section';
import { SwitchRow } from '../ui/switch-row';

const EXCLUSION_TEXTS: Record<RideExclusion, string> = {
  'too-short': 'Too short to learn from',
  'too-slow': 'Looks like a run or a walk',
  'too-fast': 'Too fast for a bike ride',
  outlier: 'Far from your usual pace',
};

interface CalibrationRidesProps {
  rides: CalibrationRide[];
  onToggle: (rideId: string) => void;
}

export function CalibrationRides({ rides, onToggle }: CalibrationRidesProps) {
  const units = useUnits();
  const { timeZone } = useRegion();
  return (
    <Section
      title="Rides to learn from"
      footnote="Switch off races, group rides and virtual rides. Only your latest imported files are used, never rides from Strava."
    >
      <ListGroup>
        {rides.map(({ ride, exclusion, isSelected }) => {
          const details = exclusion
            ? [EXCLUSION_TEXTS[exclusion]]
            : [
                formatDistance(ride.distanceM, units),
                formatSpeedMs(ride.distanceM / ride.movingTimeS, units),
              ];
          return (
            <SwitchRow
              key={ride.id}
              title={ride.name}
              subtitle={[formatFullDate(ride.startedAt, timeZone), ...details].join(' · ')}
              value={isSelected && exclusion === null}
              isDisabled={exclusion !== null}
              onChange={() => onToggle(ride.id)}
            />
          );
        })}
      </ListGroup>
    </Section>
  );
}
