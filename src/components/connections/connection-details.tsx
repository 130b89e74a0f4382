import { View } from 'react-native';

import type { Connection, SyncProgress } from '@/domain/connection/connection';
import type { PlatformSource } from '@/domain/library/library-record';
import { describeConnectionProblem } from '@/utils/connection/describe-connection-problem';

import { ConnectButton } from './connect-button';
import { DisconnectButton } from './disconnect-button';
import { SeeRoutesButton } from './see-routes-button';
import { SyncButton } from './sync-button';
import { SyncProgressBar } from './sync-progress-bar';
import { SyncSummary } from './sync-summary';
import { Banner } from '../ui/banner';

interface ConnectionDetailsProps {
  source: PlatformSource;
  connection: Connection;
  progress: SyncProgress | null;
  canSync: boolean;
}

export function ConnectionDetails({
  source,
  connection,
  progress,
  canSync,
}: ConnectionDetailsProps) {
  const isExpired = connection.status === 'expired';
  const isSyncing = progress !== null;
  const problem = isSyncing ? null : describeConnectionProblem(connection, source);
  return (
    <>
      <SyncSummary source={source} lastSyncAt={connection.lastSyncAt} />
      {progress && <SyncProgressBar progress={progress} />}
      {problem !== null && <Banner tone="warning" message={problem} />}
      {!isSyncing && (isExpired || connection.missingPermissions.length > 0) && (
        <ConnectButton isReconnect source={source} isDisabled={!canSync} />
      )}
      {problem === null && <SeeRoutesButton source={source} />}
      <View className="flex-row flex-wrap gap-3">
        {!isExpired && <SyncButton source={source} isBusy={isSyncing} isDisabled={!canSync} />}
        <DisconnectButton source={source} />
      </View>
    </>
  );
}
