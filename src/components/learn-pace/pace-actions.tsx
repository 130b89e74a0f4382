import { View } from 'react-native';

import type { Pace } from '@/domain/calibration/fit-pace';
import { useLearnedPace } from '@/hooks/calibration/use-learned-pace';
import { useIsOnline } from '@/hooks/network/use-is-online';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { playSuccessHaptic } from '../ui/haptics';
import { showToast } from '../ui/toast';

const showSaveError = () =>
  showToast({ tone: 'danger', message: 'Couldn’t save your pace. Try again.' });
const showResetConfirmation = () => showToast({ message: 'Your earlier pace is back.' });

interface PaceActionsProps {
  /** Null when there is nothing to apply. */
  pace: Pace | null;
  isUpdating: boolean;
}

export function PaceActions({ pace, isUpdating }: PaceActionsProps) {
  const isOnline = useIsOnline();
  const { hasLearnedPace, isSaving, isPaceInUse, applyPace, resetPace } = useLearnedPace();
  if (!pace && !hasLearnedPace) return null;
  return (
    <View className="gap-2.5">
      {!isOnline && (
        <Banner icon="offline" message="You’re offline. Go online to change your pace." />
      )}
      {pace &&
        (isPaceInUse(pace) ? (
          <Banner icon="checkCircle" title="Your forecasts use this pace" />
        ) : (
          <Button
            label={hasLearnedPace ? 'Update to this pace' : 'Use this pace'}
            isBusy={isSaving || isUpdating}
            isDisabled={!isOnline}
            onPress={() =>
              applyPace(pace, { onSuccess: playSuccessHaptic, onError: showSaveError })
            }
          />
        ))}
      {hasLearnedPace && (
        <Button
          variant="secondary"
          label="Reset to my earlier pace"
          isDisabled={isSaving || !isOnline}
          onPress={() => resetPace({ onSuccess: showResetConfirmation, onError: showSaveError })}
        />
      )}
    </View>
  );
}
