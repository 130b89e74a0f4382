import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '../network/use-is-online';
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
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runMaintenance();
    });
    return () => subscription.remove();
  }, [storage, connections, canSync]);
}
