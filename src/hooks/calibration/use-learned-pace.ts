import { pick } from 'es-toolkit';

import { type Pace, PACE_PARAMETERS } from '@/domain/calibration/fit-pace';

import { useSettings } from '../settings/use-settings';
import { useUpdateSettings } from '../settings/use-update-settings';

interface SaveCallbacks {
  onSuccess: () => void;
  onError: () => void;
}

/** Applies a learned pace to the rider profile, and restores the rider's own values. */
export function useLearnedPace() {
  const { profile, paceBeforeCalibration } = useSettings();
  const { mutate: updateSettings, isPending } = useUpdateSettings();
  const originalProfile = { ...profile, ...paceBeforeCalibration };
  return {
    /** The profile without any learned pace. */
    originalProfile,
    hasLearnedPace: paceBeforeCalibration !== null,
    isSaving: isPending,
    isPaceInUse: (pace: Pace) =>
      PACE_PARAMETERS.every((parameter) => pace[parameter] === profile[parameter]),
    applyPace: (pace: Pace, callbacks: SaveCallbacks) =>
      updateSettings(
        {
          profile: { ...profile, ...pace },
          paceBeforeCalibration: pick(originalProfile, PACE_PARAMETERS),
        },
        callbacks,
      ),
    resetPace: (callbacks: SaveCallbacks) =>
      updateSettings({ profile: originalProfile, paceBeforeCalibration: null }, callbacks),
  };
}
