import { useState } from 'react';

import { useIsOnline } from '@/hooks/network/use-is-online';
import { useDeleteRide } from '@/hooks/rides/use-delete-ride';

import { ConfirmSheet } from '../ui/confirm-sheet';
import { IconButton } from '../ui/icon-button';
import { showToast } from '../ui/toast';

function showDeleteError() {
  showToast({ tone: 'danger', message: 'Couldn’t delete the ride. Try again.' });
}

export function DeleteRideButton({ rideId, date }: { rideId: string; date: string }) {
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteRide, isPending } = useDeleteRide();
  return (
    <>
      <IconButton
        icon="delete"
        color="muted"
        label={`Delete the ride of ${date}`}
        isDisabled={isPending || !isOnline}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this ride?"
          message={`The ride of ${date} is removed from this phone. Your routes stay, and any that replay it go back to physics pacing.`}
          confirmLabel="Delete ride"
          onConfirm={() => {
            setIsConfirming(false);
            deleteRide(rideId, { onError: showDeleteError });
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
