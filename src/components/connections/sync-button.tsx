import { getPlatformErrorCode } from '@/domain/connection/platform-error';
import type { PlatformSource } from '@/domain/library/library-record';
import { useSync } from '@/hooks/connections/use-connection-mutations';
import { describePlatformError } from '@/utils/connection/describe-platform-error';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Button } from '../ui/button';
import { showToast } from '../ui/toast';

interface SyncButtonProps {
  source: PlatformSource;
  isBusy: boolean;
  isDisabled: boolean;
}

export function SyncButton({ source, ...buttonProps }: SyncButtonProps) {
  const { mutate: sync } = useSync(source);

  // The card shows a stored failure, but a full disk can keep the failure from being stored.
  function reportStorageFailure(error: unknown) {
    const code = getPlatformErrorCode(error);
    if (code !== 'storage-failed') return;
    showToast({ tone: 'danger', message: describePlatformError(code, source) });
  }

  return (
    <Button
      variant="secondary"
      icon="refresh"
      label="Sync now"
      accessibilityLabel={`Sync now with ${PLATFORM_NAMES[source]}`}
      className="grow"
      onPress={() => sync(undefined, { onError: reportStorageFailure })}
      {...buttonProps}
    />
  );
}
