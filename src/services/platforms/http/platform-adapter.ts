import type { Provider } from '@ridevane/api-schema/oauth';

import type { SendRequest } from './send-request';
import type { PlatformClient, PlatformGateway } from '../platform-gateway';

/** The part of a gateway that differs between platforms. */
export interface PlatformAdapter extends Pick<PlatformGateway, 'findMissingPermissions'> {
  provider: Provider;
  authorizationPath: string;
  /** Query parameters of the consent page besides the standard ones. */
  authorizationParameters: Record<string, string>;
  createClient: (send: SendRequest, accountId: string) => PlatformClient;
}
