import { isOAuthRedirect } from '@/domain/connection/oauth-redirect';
import { isOpenWithUrl, isShareUrl } from '@/domain/route-file/incoming-file-url';

/** Keeps URLs that name no screen away from the router. Null leaves the current screen open. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }) {
  if (isOAuthRedirect(path)) return initial ? '/connections' : null;
  // useIncomingFileRedirect opens Import, because the app can be locked when the file arrives.
  if (isShareUrl(path) || isOpenWithUrl(path)) return initial ? '/' : null;
  return path;
}
