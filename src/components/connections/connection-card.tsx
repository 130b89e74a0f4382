import type { PlatformSource } from '@/domain/library/library-record';
import { useConnection } from '@/hooks/connections/use-connection';
import { useIsPlatformAvailable } from '@/hooks/connections/use-is-platform-available';
import { useSyncProgress } from '@/hooks/connections/use-sync-progress';
import { describePlatformError } from '@/utils/connection/describe-platform-error';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { AccessDisclosure } from './access-disclosure';
import { ConnectButton } from './connect-button';
import { ConnectionDetails } from './connection-details';
import { ConnectionHeader } from './connection-header';
import { StravaCredit } from './strava-credit';
import { Banner } from '../ui/banner';
import { Card } from '../ui/card';
import { LoadingState } from '../ui/loading-state';
import { Text } from '../ui/text';

export function ConnectionCard({ source, canSync }: { source: PlatformSource; canSync: boolean }) {
  const { data: connection, isError, refetch } = useConnection(source);
  const isAvailable = useIsPlatformAvailable(source);
  const progress = useSyncProgress(source);
  const name = PLATFORM_NAMES[source];

  if (isError) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return (
      <Banner tone="danger" message={`Couldn’t read your ${name} connection.`} action={action} />
    );
  }
  if (!connection) return <LoadingState label={`Checking ${name}…`} />;

  if (connection.status === 'disconnected' && !isAvailable) {
    return (
      <Card className="gap-4 p-4">
        <ConnectionHeader source={source} status="unavailable" />
        <Text color="muted">{describePlatformError('platform-unavailable', source)}</Text>
      </Card>
    );
  }

  return (
    <Card className="gap-4 p-4">
      <ConnectionHeader source={source} status={progress ? 'syncing' : connection.status} />
      {connection.status === 'disconnected' ? (
        <>
          <AccessDisclosure source={source} />
          <ConnectButton source={source} isDisabled={!canSync} />
        </>
      ) : (
        <ConnectionDetails
          source={source}
          connection={connection}
          progress={progress}
          canSync={canSync}
        />
      )}
      {source === 'activity' && <StravaCredit />}
    </Card>
  );
}
