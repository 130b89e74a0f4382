import { useWatch } from 'react-hook-form';

import type { RiderProfile } from '@/domain/pacing/rider-profile';

import { OnboardingStep } from './onboarding-step';
import { PaceFields } from '../profile/pace-fields';
import { PositionField } from '../profile/position-field';
import { useProfileForm } from '../profile/use-profile-form';

interface ProfileStepProps {
  profile: RiderProfile;
  /** Going back submits too, so that what was typed is kept and follows a change of units. */
  onSubmit: (profile: RiderProfile, direction: 'back' | 'forward') => void;
}

export function ProfileStep({ profile, onSubmit }: ProfileStepProps) {
  const { control, units, handleSubmit } = useProfileForm(profile);
  const position = useWatch({ control, name: 'position' });
  return (
    <OnboardingStep
      stepNumber={2}
      sky="heat"
      rider={{ ...profile, position }}
      title="You and your bike"
      message="Your pace sets the weather you meet."
      onBack={() => void handleSubmit((values) => onSubmit(values, 'back'))()}
      onContinue={() => void handleSubmit((values) => onSubmit(values, 'forward'))()}
    >
      <PositionField control={control} units={units} />
      <PaceFields control={control} units={units} />
    </OnboardingStep>
  );
}
