import { useEffect } from 'react';

import { useIsOnline } from '../network/use-is-online';
import { subscribeToForeground } from '../subscribe-to-foreground';
import { useServices } from '../use-services';

/** Purges expired records and runs the syncs that are due, at launch and on return to the app. */
export function usePlatformMaintenance({ isUnlocked }: { isUnlocked: boolean }): void {
  const { storage, connections } = useServices();
  const canSync = useIsOnline() && isUnlocked;

  useEffect(() => {
    // A failed sync shows on the Connections screen, and a failed purge runs again next time.
    function runMaintenance() {
      void Promise.allSettled([
        storage.purgeExpired(),
        ...Object.values(connections).map(({ maintainConnection }) =>
          maintainConnection({ canSync }),
        ),
      ]);
    }
    runMaintenance();
    return subscribeToForeground(runMaintenance);
  }, [storage, connections, canSync]);
}
