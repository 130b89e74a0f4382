import type { Connection, Permission } from '@/domain/connection/connection';
import type { PlatformSource } from '@/domain/library/library-record';

import { describePlatformError } from './describe-platform-error';

const PERMISSION_NAMES: Record<Permission, string> = {
  routes: 'routes',
  'private-routes': 'private routes',
  rides: 'rides',
};

/** The most pressing problem, or null if there is none. */
export function describeConnectionProblem(
  { status, syncFailure, missingPermissions }: Connection,
  source: PlatformSource,
): string | null {
  if (status === 'expired') return describePlatformError('authorization-expired', source);
  if (syncFailure) return describePlatformError(syncFailure.code, source);
  if (missingPermissions.length === 0) return null;
  const names = missingPermissions.map((permission) => PERMISSION_NAMES[permission]);
  return `Ridevane can’t see your ${names.join(' or ')}. Reconnect to allow that.`;
}
