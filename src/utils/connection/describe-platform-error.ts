import type { PlatformErrorCode } from '@/domain/connection/platform-error';
import type { PlatformSource } from '@/domain/library/library-record';

import { PLATFORM_NAMES } from './platform-names';

export function describePlatformError(code: PlatformErrorCode, source: PlatformSource): string {
  const name = PLATFORM_NAMES[source];
  const messages: Record<PlatformErrorCode, string> = {
    'platform-unavailable': `${name} is unavailable in Ridevane at the moment. You can still export a route from ${name} and import the file.`,
    'browser-unavailable': `Couldn’t open the ${name} sign-in page. Check that this phone has a web browser.`,
    'access-denied': `You didn’t allow access, so nothing was read from ${name}.`,
    'invalid-redirect': `The reply from ${name} couldn’t be verified. Please connect again.`,
    'missing-scope': `Ridevane needs to read your ${name} routes. Connect again and leave that permission on.`,
    'authorization-expired': `Your ${name} sign-in has expired. Reconnect to keep your routes up to date.`,
    'rate-limited': `${name} is getting too many requests. Try again in 15 minutes.`,
    unreachable: `Couldn’t reach ${name}. Check your connection and try again.`,
    'request-failed': `${name} isn’t responding properly. Try again later.`,
    'not-found': `This is no longer on ${name}.`,
    'not-cycling': `${name} lists this route under another sport.`,
    'storage-failed': 'Couldn’t save to this phone. Free up some space and try again.',
  };
  return messages[code];
}
