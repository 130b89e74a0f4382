import type { PlatformSource } from '@/domain/library/library-record';

export const PLATFORM_NAMES: Record<PlatformSource, string> = {
  activity: 'Strava',
  planner: 'Ride with GPS',
};
