import { router } from 'expo-router';

import { PlatformError } from '@/domain/connection/platform-error';
import type { Route } from '@/domain/library/route';
import { RouteImportError } from '@/domain/route/route-import-error';
import type { Units } from '@/domain/units/units';
import { useUnits } from '@/hooks/units/use-units';
import { describePlatformError } from '@/utils/connection/describe-platform-error';
import { describeImportError } from '@/utils/import/describe-import-error';

import { Button } from '../ui/button';
import { EmptyState } from '../ui/empty-state';

function describeError(error: Error, route: Route | null, units: Units): string {
  if (!route || route.source === 'file') {
    return 'Its saved track could not be read. If this keeps happening, delete the route and import its file again.';
  }
  if (error instanceof PlatformError) return describePlatformError(error.code, route.source);
  if (error instanceof RouteImportError) return describeImportError(error.code, units).detail;
  return 'Its track could not be downloaded. Check your connection and free space, then try again.';
}

interface RouteLoadErrorProps {
  route: Route | null;
  error: Error;
  retry: () => void;
}

export function RouteLoadError({ route, error, retry }: RouteLoadErrorProps) {
  const message = describeError(error, route, useUnits());
  return (
    <EmptyState icon="warning" title="Couldn’t open this route" message={message}>
      {error instanceof PlatformError && error.code === 'authorization-expired' && (
        <Button icon="link" label="Reconnect" onPress={() => router.navigate('/connections')} />
      )}
      <Button variant="secondary" icon="refresh" label="Try again" onPress={retry} />
    </EmptyState>
  );
}
