import { useState } from 'react';

import { useDeleteAllData } from '@/hooks/settings/use-delete-all-data';

import { ConfirmSheet } from '../ui/confirm-sheet';
import { ListRow } from '../ui/list-row';
import { showToast } from '../ui/toast';

export function DeleteAllDataRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteAllData, isPending } = useDeleteAllData({ onError: showDeleteError });

  function showDeleteError() {
    setIsConfirming(false);
    showToast({ tone: 'danger', message: 'Couldn’t delete all your data. Try again.' });
  }

  return (
    <>
      <ListRow
        icon="delete"
        color="danger"
        title="Delete all data"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete all data?"
          message="This deletes your routes, rides, forecasts, profile and settings from this phone, and disconnects Strava and Ride with GPS. It can’t be undone, and it doesn’t cancel your subscription."
          confirmLabel="Delete everything"
          isBusy={isPending}
          onConfirm={deleteAllData}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
