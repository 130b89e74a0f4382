import cors from 'cors';
import { secondsInHour } from 'date-fns/constants';
import express from 'express';

import { type Clock, systemClock } from '@/services/clock';

import type { FakePlatform } from './fake-platform';
import { CLIENT_ID, CLIENT_SECRET, createAuthorizationServer } from './oauth/authorization-server';
import { createRideWithGpsRouter } from './ridewithgps/ridewithgps-router';
import { generateSampleAccounts } from './sample-accounts';
import { createStravaRouter } from './strava/strava-router';
import { startHttpServer } from '../../server/src/http/http-server.ts';

const STRAVA_TOKEN_LIFETIME_S = 6 * secondsInHour;

interface FakePlatformsOptions {
  port?: number;
  host?: string;
  /** The host name or address at which the app reaches this machine. */
  publicHost?: string;
  clock?: Clock;
  accounts?: ReturnType<typeof generateSampleAccounts>;
}

/** Serves both fakes on one port. `environment` configures the server to use them. */
export async function startFakePlatforms({
  port = 0,
  host = '127.0.0.1',
  publicHost = '127.0.0.1',
  clock = systemClock,
  accounts = generateSampleAccounts(clock.now()),
}: FakePlatformsOptions = {}) {
  const strava: FakePlatform = {
    account: accounts.strava,
    authorization: createAuthorizationServer(clock, STRAVA_TOKEN_LIFETIME_S),
    requests: [],
  };
  const rideWithGps: FakePlatform = {
    account: accounts.rideWithGps,
    authorization: createAuthorizationServer(clock, Infinity),
    requests: [],
  };
  const app = express()
    .disable('x-powered-by')
    .use(cors())
    .use('/strava', createStravaRouter(strava, clock))
    .use('/ridewithgps', createRideWithGpsRouter(rideWithGps, clock));
  const server = await startHttpServer(app, { port, host });
  const url = `http://${publicHost}:${server.port}`;

  const environment = {
    STRAVA_CLIENT_ID: CLIENT_ID,
    STRAVA_CLIENT_SECRET: CLIENT_SECRET,
    STRAVA_OAUTH_URL: `${url}/strava`,
    STRAVA_API_URL: `${url}/strava/api/v3`,
    RIDEWITHGPS_CLIENT_ID: CLIENT_ID,
    RIDEWITHGPS_CLIENT_SECRET: CLIENT_SECRET,
    RIDEWITHGPS_OAUTH_URL: `${url}/ridewithgps`,
    RIDEWITHGPS_API_URL: `${url}/ridewithgps/api/v1`,
  };
  return { environment, strava, rideWithGps, close: server.close };
}
