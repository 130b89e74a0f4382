import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { RequestHandler } from 'express';

import type { Clock } from '@/services/clock';

import { getFaultByStatus } from './strava-errors';

/** The read limits of an application with ten athletes. Windows are aligned to the UTC clock. */
const WINDOWS = [
  { durationMilliseconds: 15 * millisecondsInMinute, limit: 200 },
  { durationMilliseconds: millisecondsInDay, limit: 2000 },
];

/** A refused request counts too. */
export function createStravaRateLimiter(clock: Clock): RequestHandler {
  const requestTimes: number[] = [];
  return (_request, response, next) => {
    const now = clock.now();
    requestTimes.push(now);
    const usages = WINDOWS.map(({ durationMilliseconds, limit }) => ({
      limit,
      count: requestTimes.filter((time) => time >= now - (now % durationMilliseconds)).length,
    }));
    response.set({
      'X-ReadRateLimit-Limit': usages.map(({ limit }) => limit).join(','),
      'X-ReadRateLimit-Usage': usages.map(({ count }) => count).join(','),
    });
    if (usages.every(({ count, limit }) => count <= limit)) next();
    else response.status(429).json(getFaultByStatus(429));
  };
}
