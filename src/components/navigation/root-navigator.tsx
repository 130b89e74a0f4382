import { usePlatformMaintenance } from '@/hooks/connections/use-platform-maintenance';
import { useAccess } from '@/hooks/entitlement/use-access';
import { useIncomingFileRedirect } from '@/hooks/import/use-incoming-file-redirect';

import { LaunchProgress } from './launch-progress';
import { RootStack } from './root-stack';

export function RootNavigator() {
  const access = useAccess();
  const isUnlocked = access === 'unlocked';
  usePlatformMaintenance({ isUnlocked });
  useIncomingFileRedirect({ isUnlocked });
  return access === 'loading' ? <LaunchProgress /> : <RootStack access={access} />;
}
