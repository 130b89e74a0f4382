import { router } from 'expo-router';

import { useCalibration } from '@/hooks/calibration/use-calibration';
import { useLearnedPace } from '@/hooks/calibration/use-learned-pace';

import { CalibrationRides } from './calibration-rides';
import { ErrorComparison } from './error-comparison';
import { PaceActions } from './pace-actions';
import { PaceChanges } from './pace-changes';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';
import { LoadingState } from '../ui/loading-state';
import { Screen } from '../ui/screen';
import { Section } from '../ui/section';

export function LearnPaceScreen() {
  const { originalProfile } = useLearnedPace();
  const { rides, calibration, status, isUpdating, toggleRide, retry } =
    useCalibration(originalProfile);
  return (
    <Screen>
      {status === 'pending' && <LoadingState label="Studying your rides…" />}
      {status === 'error' && (
        <Banner
          tone="danger"
          message="Couldn’t read your rides."
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {status === 'success' && !calibration && (
        <EmptyState
          icon="speed"
          title="No rides to learn from"
          message="Import a ride that your bike computer or phone recorded. Ridevane learns how you ride the flat, climbs and descents, so your finish times fit you."
        >
          <Button icon="import" label="Import a ride" onPress={() => router.navigate('/import')} />
        </EmptyState>
      )}
      {calibration && (
        <>
          <Section title="How far off are your times?">
            <ErrorComparison calibration={calibration} />
          </Section>
          <Section title="Your pace">
            <PaceChanges originalPace={originalProfile} fit={calibration} />
          </Section>
        </>
      )}
      {status !== 'pending' && (
        <PaceActions pace={calibration?.pace ?? null} isUpdating={isUpdating} />
      )}
      {status === 'success' && rides.length > 0 && (
        <CalibrationRides rides={rides} onToggle={toggleRide} />
      )}
    </Screen>
  );
}
