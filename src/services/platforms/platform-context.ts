import type { PlatformSource } from '@/domain/library/library-record';

import type { ConnectionStore } from './connection-store';
import type { TokenManager } from './oauth/token-manager';
import type { PlatformGateway } from './platform-gateway';
import type { AuthBrowser } from '../auth-browser/auth-browser';
import type { Clock } from '../clock';
import type { SecureStore } from '../secure-store/secure-store';
import type { KeyValueStore } from '../storage/key-value-store';
import type { Storage } from '../storage/storage';

export interface SharedDependencies {
  authBrowser: AuthBrowser;
  secureStore: SecureStore;
  keyValueStore: KeyValueStore;
  storage: Storage;
  clock: Clock;
  /** Returns an unguessable UUID, which serves as the OAuth `state`. */
  generateId: () => string;
}

export interface PlatformDependencies extends SharedDependencies {
  source: PlatformSource;
  gateway: PlatformGateway;
}

/** What the operations on one platform share. */
export interface PlatformContext extends PlatformDependencies {
  connectionStore: ConnectionStore;
  tokenManager: TokenManager;
}
