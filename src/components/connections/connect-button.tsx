import { getPlatformErrorCode } from '@/domain/connection/platform-error';
import type { PlatformSource } from '@/domain/library/library-record';
import { useConnect } from '@/hooks/connections/use-connection-mutations';
import { describePlatformError } from '@/utils/connection/describe-platform-error';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

/** Strava's brand rules prescribe its label. */
const CONNECT_LABELS = { activity: 'Connect with Strava', planner: 'Connect Ride with GPS' };

interface ConnectButtonProps {
  source: PlatformSource;
  isDisabled: boolean;
  isReconnect?: boolean;
}

export function ConnectButton({ source, isDisabled, isReconnect = false }: ConnectButtonProps) {
  const { mutate: connect, isPending, error } = useConnect(source);
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          message={describePlatformError(getPlatformErrorCode(error), source)}
        />
      )}
      <Button
        label={isReconnect ? 'Reconnect' : CONNECT_LABELS[source]}
        accessibilityLabel={isReconnect ? `Reconnect ${PLATFORM_NAMES[source]}` : undefined}
        isBusy={isPending}
        isDisabled={isDisabled}
        onPress={connect}
      />
    </>
  );
}
