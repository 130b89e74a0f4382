import { router } from 'expo-router';

import { useAccess } from '@/hooks/entitlement/use-access';
import { useSettings } from '@/hooks/settings/use-settings';
import { useRegion } from '@/hooks/units/use-region';
import { useUnits } from '@/hooks/units/use-units';
import { preventUnitBreaks } from '@/utils/prevent-unit-breaks';
import { describeRidingHours } from '@/utils/riding-hours/describe-riding-hours';
import { formatSpeedKmh, formatWeight } from '@/utils/units/format-measurement';

import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';

export function RiderSection() {
  const { profile, ridingHours, paceBeforeCalibration } = useSettings();
  const units = useUnits();
  const { uses24HourClock } = useRegion();
  const isUnlocked = useAccess() === 'unlocked';
  const flatSpeed = formatSpeedKmh(profile.flatSpeedKmh, units, 1);
  return (
    <Section title="Your riding">
      <ListGroup>
        <ListRow
          icon="rider"
          title="Rider profile"
          subtitle={`${formatWeight(profile.weightKg, units)}, ${flatSpeed} on the flat`}
          onPress={() => router.navigate('/profile')}
        />
        {isUnlocked && (
          <ListRow
            icon="speed"
            title="Learn from my rides"
            subtitle={
              paceBeforeCalibration ? 'Using your own pace' : 'Fit the timings to your real pace'
            }
            onPress={() => router.navigate('/learn-pace')}
          />
        )}
        <ListRow
          icon="clock"
          title="Riding hours"
          subtitle={preventUnitBreaks(describeRidingHours(ridingHours, uses24HourClock))}
          onPress={() => router.navigate('/riding-hours')}
        />
        <ListRow
          icon="link"
          title="Connections"
          subtitle="Strava and Ride with GPS"
          onPress={() => router.navigate('/connections')}
        />
      </ListGroup>
    </Section>
  );
}
