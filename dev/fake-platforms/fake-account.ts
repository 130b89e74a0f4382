import { memoize } from 'es-toolkit';

import { runToCompletion } from '@/domain/incremental-task';
import { encodeOutline } from '@/domain/library/outline';
import { buildRouteGeometry } from '@/domain/route/build-route-geometry';
import type { TrackPoint } from '@/domain/route/route-geometry';

import type { RecordingOptions } from '../fixtures/recording';

export const ACCOUNT_ID = 4711;

export interface FakeRoute {
  /** Decimal digits, because a Strava route id exceeds 2^53. */
  id: string;
  name: string;
  points: TrackPoint[];
  updatedAt: number;
  isHike?: boolean;
  isPrivate?: boolean;
  isArchived?: boolean;
}

export interface FakeActivity extends Pick<RecordingOptions, 'stops'> {
  id: string;
  name: string;
  /** Null for an indoor or manual activity. */
  points: TrackPoint[] | null;
  startAt: number;
  speedKmh: number;
  /** Strava's `sport_type`. The default is `Ride`. */
  sportType?: string;
  isTrainer?: boolean;
}

/** A test changes these lists at any time. */
export interface FakeAccount {
  routes: FakeRoute[];
  activities: FakeActivity[];
}

export const summarizeTrack = memoize((points: TrackPoint[]) => {
  const geometry = runToCompletion(buildRouteGeometry(points));
  const { distanceM, ascentM } = geometry;
  return { distanceM, ascentM: ascentM ?? 0, polyline: encodeOutline(geometry.points) };
});

export function selectPage<Item>(items: Item[], pageNumber: number, pageSize: number): Item[] {
  return items.slice((pageNumber - 1) * pageSize, pageNumber * pageSize);
}
