import { round } from 'es-toolkit';

import type { IncrementalTask } from '../incremental-task';
import { detectStops, type StopInterval } from './detect-stops';
import type { Recording, RecordingSample, Stop } from './recording';
import { listTimedPoints, type TimedPoint } from './timed-points';
import { computeDistanceM } from '../route/geodesy';
import type { TrackPoint } from '../route/route-geometry';

/** Half the matching radius, and about a seventh of the points of a 1 s recording. */
const SAMPLE_SPACING_M = 50;
const POINTS_PER_STEP = 2000;

/** Keeps a sample every `SAMPLE_SPACING_M`, and reduces each stop to its arrival and departure. */
function* sampleMovement(
  points: readonly TimedPoint[],
  stopIntervals: readonly StopInterval[],
): IncrementalTask<Pick<Recording, 'samples' | 'stops'>> {
  const samples: RecordingSample[] = [];
  const stops: Stop[] = [];
  let driftM = 0;
  let stoppedTimeS = 0;
  let lastSampled: TimedPoint | undefined;

  function addSample(point: TimedPoint) {
    if (point === lastSampled) return;
    lastSampled = point;
    samples.push({
      lat: round(point.lat, 5),
      lon: round(point.lon, 5),
      elevationM: point.elevationM === null ? null : round(point.elevationM, 1),
      distanceM: Math.round(point.distanceM - driftM),
      movingTimeS: round(point.elapsedTimeS - stoppedTimeS, 1),
    });
  }

  function addStop({ arrival, departure }: StopInterval) {
    const durationS = departure.elapsedTimeS - arrival.elapsedTimeS;
    addSample(arrival);
    stops.push({ atM: Math.round(arrival.distanceM - driftM), durationS: Math.round(durationS) });
    driftM += departure.distanceM - arrival.distanceM - computeDistanceM(arrival, departure);
    stoppedTimeS += durationS;
    addSample(departure);
  }

  const lastPoint = points.at(-1);
  let visitedCount = 0;
  for (const point of points) {
    if (++visitedCount % POINTS_PER_STEP === 0) yield;
    const nextStop = stopIntervals[stops.length];
    const isSampleDue = !lastSampled || point.distanceM - lastSampled.distanceM >= SAMPLE_SPACING_M;
    if (point === nextStop?.arrival) addStop(nextStop);
    else if (isSampleDue || point === lastPoint) addSample(point);
  }
  return { samples, stops };
}

/** The recording of a track whose times are known to be real. Null if the rider never moves. */
export function* buildRecording(points: readonly TrackPoint[]): IncrementalTask<Recording | null> {
  const timedPoints = yield* listTimedPoints(points);
  const middlePoint = timedPoints[Math.floor(timedPoints.length / 2)];
  if (!middlePoint) return null;

  const { samples, stops } = yield* sampleMovement(timedPoints, yield* detectStops(timedPoints));
  const { distanceM = 0, movingTimeS = 0 } = samples.at(-1) ?? {};
  if (distanceM <= 0 || movingTimeS <= 0) return null;

  // A device's clock can be decades off until its first satellite fix.
  const startedAt = middlePoint.time - Math.round(1000 * middlePoint.elapsedTimeS);
  const elapsedTimeS = Math.round(timedPoints.at(-1)?.elapsedTimeS ?? 0);
  return { startedAt, distanceM, elapsedTimeS, movingTimeS, samples, stops };
}
