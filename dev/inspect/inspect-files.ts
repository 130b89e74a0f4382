import { readFileSync, statSync } from 'node:fs';

import { attempt, pick } from 'es-toolkit';

import { calibrateProfile } from '@/domain/calibration/calibrate-profile';
import { computeGradeBins } from '@/domain/calibration/grade-bins';
import { runToCompletion } from '@/domain/incremental-task';
import type { PassageInputs } from '@/domain/pacing/prepared-route';
import { computeReplayPace } from '@/domain/ride/replay-pace';
import { appendReturnLeg } from '@/domain/route/route-direction';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import { RouteImportError } from '@/domain/route/route-import-error';
import { analyzeRouteFile } from '@/domain/route-file/analyze-route-file';
import { assertFileSizeWithinLimit } from '@/domain/route-file/file-size-limit';
import { getInstant, getLocalTime } from '@/domain/schedule/local-time';
import { METRIC_UNITS } from '@/domain/units/units';
import { evaluateStart } from '@/domain/verdict/evaluate-start';
import { describeImportError } from '@/utils/import/describe-import-error';

import type { InspectOptions } from './inspect-options';
import { prepareScenario } from '../fixtures/ride-scenario';
import { splitIntoSegments } from '../fixtures/segments';

const RIDE_MISMATCH = {
  error: 'ride-does-not-match',
  message:
    'This ride doesn’t match the route. Replay needs a recording of the same roads in the same direction.',
};

function analyzeFile(path: string) {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new RouteImportError('unreadable-file', `${path} is not a file.`);
  assertFileSizeWithinLimit(stats.size);
  return runToCompletion(analyzeRouteFile(readFileSync(path)));
}

function calibrateFromFiles({ calibrate: paths, profile }: InspectOptions) {
  const rides = paths.map((path) => {
    const [, file] = attempt(() => analyzeFile(path));
    if (!file?.recording)
      throw new Error(`--calibrate ${path} is not a GPX, TCX or FIT recording.`);
    return { bins: runToCompletion(computeGradeBins(file.recording)) };
  });
  const result = runToCompletion(calibrateProfile(profile, rides));
  if (!result.calibration) {
    const exclusions = result.rides.map((ride) => ride.exclusion).join(', ');
    throw new Error(`No --calibrate file is usable: ${exclusions}.`);
  }
  return pick(result.calibration, ['pace', 'errorBefore', 'errorAfter']);
}

function readReplayPace(geometry: RouteGeometry, ridePath: string) {
  const { recording } = analyzeFile(ridePath);
  if (!recording) return null;
  return runToCompletion(computeReplayPace(geometry, splitIntoSegments(geometry), recording));
}

function getNoonTomorrow(timeZone: string) {
  const { epochDay } = getLocalTime(Date.now(), timeZone);
  return getInstant({ epochDay: epochDay + 1, minuteOfDay: 12 * 60 }, timeZone);
}

function computeVerdict(
  inputs: Pick<PassageInputs, 'geometry' | 'replayPace'>,
  { weather, profile, start }: InspectOptions,
) {
  const startAt = start ?? getNoonTomorrow(inputs.geometry.timeZone);
  const route = prepareScenario({ ...inputs, profile, weather, startAt });
  const verdict = runToCompletion(evaluateStart(route, startAt))?.verdict;
  if (!verdict) return null;
  return {
    score: verdict.score,
    deductions: verdict.deductions.map((deduction) => pick(deduction, ['factor', 'points'])),
    flags: verdict.flags.map((flag) => flag.kind),
    movingTimeS: Math.round(verdict.movingTimeS),
    elapsedTimeS: Math.round(verdict.elapsedTimeS),
  };
}

function inspectFile(path: string, options: InspectOptions) {
  const file = analyzeFile(path);
  const geometry = options['out-and-back'] ? appendReturnLeg(file.geometry) : file.geometry;
  const replayPace = options.replay ? readReplayPace(geometry, options.replay) : null;
  if (options.replay && !replayPace) return RIDE_MISMATCH;
  return {
    route: {
      ...pick(file, ['name', 'pointCount', 'isIncomplete']),
      ...pick(geometry, ['distanceM', 'ascentM', 'loop', 'timeZone']),
      hasElevation: geometry.ascentM !== null,
    },
    ride: file.recording && pick(file.recording, ['elapsedTimeS', 'stops']),
    verdict: options.weather ? computeVerdict({ geometry, replayPace }, options) : null,
  };
}

/** One result for each of `options.files`, in order. A failure has the key `error`. */
export function inspectFiles(options: InspectOptions) {
  const calibration = options.calibrate.length > 0 ? calibrateFromFiles(options) : undefined;
  const profile = { ...options.profile, ...calibration?.pace };
  return options.files.map((path) => {
    try {
      return { ...inspectFile(path, { ...options, profile }), calibration };
    } catch (error) {
      if (!(error instanceof RouteImportError)) throw error;
      const { title, detail } = describeImportError(error.code, METRIC_UNITS);
      return { error: error.code, message: `${title}. ${detail}` };
    }
  });
}
