import { PlatformError, type PlatformErrorCode } from '@/domain/connection/platform-error';
import type { PlatformAdapter } from '@/services/platforms/http/platform-adapter';
import type {
  PlatformCollection,
  PlatformGateway,
  RideListEntry,
  RouteListEntry,
} from '@/services/platforms/platform-gateway';
import { rideWithGpsAdapter } from '@/services/platforms/ridewithgps/ridewithgps-adapter';
import { stravaAdapter } from '@/services/platforms/strava/strava-adapter';

import { generateTrack } from '../fixtures/tracks';

const ROUTE_DISTANCE_M = 20_000;
const TOKENS = { accessToken: 'access-token', refreshToken: null, expiresAt: null };

/** A test changes these fields at any time. */
interface StubPlatformState {
  routeNames: string[];
  isAvailable: boolean;
  /** Every data request fails with this code. */
  errorCode: PlatformErrorCode | null;
  revocationCount: number;
}

const createRouteEntry = (name: string): RouteListEntry => ({
  externalId: name,
  externalUpdatedAt: 0,
  name,
  distanceM: ROUTE_DISTANCE_M,
  ascentM: null,
  outline: '',
  createdAt: 0,
});

function createStubGateway(
  adapter: PlatformAdapter,
): PlatformGateway & { state: StubPlatformState } {
  const state: StubPlatformState = {
    routeNames: [],
    isAvailable: true,
    errorCode: null,
    revocationCount: 0,
  };

  function respond<Body>(body: Body) {
    if (state.errorCode === null) return Promise.resolve(body);
    return Promise.reject(new PlatformError(state.errorCode, 'The stub has an errorCode.'));
  }

  function createCollection<Entry>(entries: Entry[]): PlatformCollection<Entry> {
    return {
      fetchPage: () => respond({ entries, isLastPage: true, totalCount: null }),
      fetchTrack: () => respond(generateTrack({ distanceM: ROUTE_DISTANCE_M })),
    };
  }

  return {
    state,
    findMissingPermissions: adapter.findMissingPermissions,
    checkAvailability: () => Promise.resolve(state.isAvailable),
    buildAuthorizationUrl: (request) => {
      const query = new URLSearchParams({ ...request, ...adapter.authorizationParameters });
      return Promise.resolve(`stub://authorize?${query.toString()}`);
    },
    exchangeCode: () => Promise.resolve({ ...TOKENS, accountId: '1' }),
    refreshTokens: () => Promise.resolve(TOKENS),
    revokeTokens: () => {
      state.revocationCount++;
      return Promise.resolve();
    },
    createClient: () =>
      Promise.resolve({
        routes: createCollection(state.routeNames.map(createRouteEntry)),
        rides: createCollection<RideListEntry>([]),
      }),
  };
}

/** Both platforms without HTTP, for tests that run under fake timers. */
export function createStubGateways() {
  return {
    activity: createStubGateway(stravaAdapter),
    planner: createStubGateway(rideWithGpsAdapter),
  };
}
