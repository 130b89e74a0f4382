import { useState } from 'react';

import { OnboardingStep } from './onboarding-step';
import { ProfileStep } from './profile-step';
import { ColdSensitivityPicker } from '../profile/cold-sensitivity-picker';
import { UnitsPicker } from '../settings/units-picker';
import { useSaveSettings } from '../settings/use-save-settings';

export function OnboardingScreen() {
  const { settings, saveSettings, isSaving } = useSaveSettings();
  const [step, setStep] = useState<'units' | 'profile' | 'cold'>('units');
  const [profile, setProfile] = useState(settings.profile);

  switch (step) {
    case 'units':
      return (
        <OnboardingStep
          stepNumber={1}
          sky="clear"
          rider={profile}
          title="Know the wind before you ride"
          message="Ridevane forecasts every stretch of your route for the time you’ll be there. First, how do you measure a ride?"
          onContinue={() => setStep('profile')}
        >
          <UnitsPicker />
        </OnboardingStep>
      );
    case 'profile':
      return (
        <ProfileStep
          profile={profile}
          onSubmit={(editedProfile, direction) => {
            setProfile(editedProfile);
            setStep(direction === 'back' ? 'units' : 'cold');
          }}
        />
      );
    case 'cold':
      return (
        <OnboardingStep
          stepNumber={3}
          sky="frost"
          rider={profile}
          title="Feel the cold?"
          message="The clothing advice adds or drops a layer to suit you."
          isBusy={isSaving}
          onBack={() => setStep('profile')}
          onContinue={() => saveSettings({ profile, isOnboardingCompleted: true })}
        >
          <ColdSensitivityPicker
            value={profile.coldSensitivity}
            onChange={(coldSensitivity) => setProfile({ ...profile, coldSensitivity })}
          />
        </OnboardingStep>
      );
  }
}
