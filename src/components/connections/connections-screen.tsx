import { router } from 'expo-router';

import { PLATFORM_SOURCES } from '@/domain/connection/connection';
import { useAccess } from '@/hooks/entitlement/use-access';
import { useIsOnline } from '@/hooks/network/use-is-online';

import { ConnectionCard } from './connection-card';
import { LegalLinks } from '../privacy/legal-links';
import { Banner } from '../ui/banner';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function ConnectionsScreen() {
  const isOnline = useIsOnline();
  const isUnlocked = useAccess() === 'unlocked';
  return (
    <Screen>
      {!isUnlocked && (
        <Banner
          icon="lock"
          title="Syncing needs a subscription"
          message="You can still disconnect at any time."
          action={{ label: 'See plans', onPress: () => router.dismissTo('/paywall') }}
        />
      )}
      {isUnlocked && !isOnline && (
        <Banner
          tone="warning"
          icon="offline"
          title="You’re offline"
          message="Go online to connect or sync. You can still disconnect."
        />
      )}
      {PLATFORM_SOURCES.map((source) => (
        <ConnectionCard key={source} source={source} canSync={isOnline && isUnlocked} />
      ))}
      <Text variant="small" color="muted">
        Routes and rides come straight to this phone and are shown only to you. A forecast request
        holds only approximate points along a route, never the track or its name.
      </Text>
      <LegalLinks />
    </Screen>
  );
}
