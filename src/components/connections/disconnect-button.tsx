import { useState } from 'react';

import type { PlatformSource } from '@/domain/library/library-record';
import { useDisconnect } from '@/hooks/connections/use-connection-mutations';
import { useRecordCounts } from '@/hooks/connections/use-record-counts';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';
import { formatCount } from '@/utils/format-count';

import { Button } from '../ui/button';
import { ConfirmSheet } from '../ui/confirm-sheet';
import { showToast } from '../ui/toast';

export function DisconnectButton({ source }: { source: PlatformSource }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutateAsync: disconnect, isPending } = useDisconnect(source);
  const { routeCount, rideCount } = useRecordCounts(source);
  const name = PLATFORM_NAMES[source];
  const rides = rideCount > 0 ? ` and ${formatCount(rideCount, 'ride')}` : '';

  // The button unmounts before the revocation ends, and mutate's callbacks would then not run.
  async function confirmDisconnect() {
    setIsConfirming(false);
    try {
      const { isRevoked } = await disconnect();
      const advice = isRevoked ? '' : ` Also remove Ridevane from your apps on ${name}.`;
      showToast({
        icon: 'check',
        message: `Your ${name} data is deleted from this phone.${advice}`,
      });
    } catch {
      showToast({ tone: 'danger', message: `Couldn’t delete all your ${name} data. Try again.` });
    }
  }

  return (
    <>
      <Button
        variant="danger"
        label="Disconnect"
        accessibilityLabel={`Disconnect ${name}`}
        className="grow"
        isBusy={isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Disconnect ${name}?`}
          message={`This deletes ${formatCount(routeCount, 'route')}${rides} from this phone, with their forecasts and planned stops. Nothing is deleted on ${name}.`}
          confirmLabel="Disconnect and delete"
          onConfirm={() => void confirmDisconnect()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
