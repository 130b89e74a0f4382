import { router } from 'expo-router';

import type { PlatformSource } from '@/domain/library/library-record';
import { useConnection } from '@/hooks/connections/use-connection';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Banner } from '../ui/banner';

/** Warns outside Connections, because routes stop syncing and then expire without any other sign. */
export function ReconnectBanner({ source }: { source: PlatformSource }) {
  const { data: connection } = useConnection(source);
  if (connection?.status !== 'expired') return null;
  return (
    <Banner
      tone="warning"
      message={`Your ${PLATFORM_NAMES[source]} routes have stopped syncing.`}
      action={{ label: 'Reconnect', onPress: () => router.navigate('/connections') }}
    />
  );
}
