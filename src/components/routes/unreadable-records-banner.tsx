import { useState } from 'react';

import { useUnreadableRecords } from '@/hooks/routes/use-unreadable-records';

import { Banner } from '../ui/banner';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { showToast } from '../ui/toast';

export function UnreadableRecordsBanner() {
  const { count, deletion } = useUnreadableRecords();
  const [isConfirming, setIsConfirming] = useState(false);
  if (count === 0) return null;

  const deleteRecords = () =>
    deletion.mutate(undefined, {
      onSettled: () => setIsConfirming(false),
      onError: () =>
        showToast({ tone: 'danger', message: 'Couldn’t remove the damaged data. Try again.' }),
    });
  return (
    <>
      <Banner
        tone="warning"
        title={
          count === 1
            ? 'A saved route or ride can’t be read'
            : `${count} saved routes or rides can’t be read`
        }
        message="Everything else is safe. Import or sync again to get back what’s missing."
        action={{ label: 'Remove', onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Remove damaged data?"
          message="Only what can’t be read is deleted from this phone."
          confirmLabel="Remove damaged data"
          isBusy={deletion.isPending}
          onConfirm={deleteRecords}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
