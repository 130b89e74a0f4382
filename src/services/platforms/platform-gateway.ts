import type { Credentials, ExchangeRequest, Tokens } from '@ridevane/api-schema/oauth';

import type { Permission } from '@/domain/connection/connection';
import type { PlatformRideSummary } from '@/domain/library/ride';
import type { PlatformRouteSummary } from '@/domain/library/route';
import type { TrackPoint } from '@/domain/route/route-geometry';

export type RouteListEntry = Omit<PlatformRouteSummary, 'expiresAt'>;
export type RideListEntry = Omit<PlatformRideSummary, 'expiresAt'>;

export interface ListPage<Entry> {
  /** Only outdoor cycling, so a page can be empty without being the last. */
  entries: Entry[];
  isLastPage: boolean;
  totalCount: number | null;
}

export interface PlatformCollection<Entry> {
  /** `pageNumber` starts at 1. */
  fetchPage: (pageNumber: number) => Promise<ListPage<Entry>>;
  fetchTrack: (externalId: string) => Promise<TrackPoint[]>;
}

export interface PlatformClient {
  routes: PlatformCollection<RouteListEntry>;
  /** Null for a platform whose rides are not read. A track's times count from the ride's start. */
  rides: PlatformCollection<RideListEntry> | null;
}

export interface PlatformSession {
  /** Refreshes first if the access token is about to expire or equals `rejectedAccessToken`. */
  getCredentials: (rejectedAccessToken?: string) => Promise<Credentials>;
  signal: AbortSignal;
}

interface AuthorizationRequest {
  redirectUrl: string;
  state: string;
}

/** All network access for one platform. A failed request rejects with a `PlatformError`. */
export interface PlatformGateway {
  /** False when the server has no credentials for the platform. */
  checkAvailability: () => Promise<boolean>;
  buildAuthorizationUrl: (request: AuthorizationRequest) => Promise<string>;
  findMissingPermissions: (grantedScope: string) => Permission[];
  exchangeCode: (request: ExchangeRequest) => Promise<Credentials>;
  refreshTokens: (refreshToken: string) => Promise<Tokens>;
  revokeTokens: (tokens: Tokens) => Promise<void>;
  createClient: (session: PlatformSession) => Promise<PlatformClient>;
}
