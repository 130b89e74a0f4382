import { describe, expect, test } from 'vitest';

import { createRecording } from '@dev/fixtures/recording';
import { simulateRide } from '@dev/fixtures/simulated-ride';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { calibrateProfile } from './calibrate-profile';
import { computeGradeBins } from './grade-bins';
import { DEFAULT_RIDER_PROFILE } from '../pacing/rider-profile';
import type { Recording } from '../ride/recording';

const HILLY = { ascentMPerKm: 25 };
const CLIMBER_PACE = { flatSpeedKmh: 25, climbingEffort: 12, descentLimitKmh: 42 };

function calibrateFromRecordings(recordings: Recording[], profile = DEFAULT_RIDER_PROFILE) {
  const binnedRides = recordings.map((recording) => ({
    bins: runToCompletion(computeGradeBins(recording)),
  }));
  const { calibration, rides } = runToCompletion(calibrateProfile(profile, binnedRides));
  return {
    calibration,
    pace: calibration?.pace,
    exclusions: rides.map(({ exclusion }) => exclusion),
  };
}

const simulateFlatRides = (...speedsKmh: number[]) =>
  speedsKmh.map((flatSpeedKmh) => simulateRide({ flatSpeedKmh }));

describe('fit', () => {
  test('a hilly ride gives back the three parameters that produced it', () => {
    expect(calibrateFromRecordings([simulateRide(CLIMBER_PACE, HILLY)]).pace).toEqual({
      flatSpeedKmh: expect.closeTo(25, 0),
      climbingEffort: expect.closeTo(12, 0),
      descentLimitKmh: 42,
    });
  });

  test('a single flat ride sets the flat speed only', () => {
    const { calibration } = calibrateFromRecordings([simulateRide(CLIMBER_PACE)]);
    expect(calibration).toMatchObject({
      pace: { flatSpeedKmh: 25, climbingEffort: 0, descentLimitKmh: 70 },
      fittedParameters: ['flatSpeedKmh'],
    });
  });

  test('one short ramp on a flat ride does not set the climbing effort', () => {
    const ride = simulateRide(CLIMBER_PACE, { getElevationM: (atM) => 0.04 * Math.min(atM, 2000) });
    expect(calibrateFromRecordings([ride]).calibration?.fittedParameters).toEqual(['flatSpeedKmh']);
  });

  test('a ride that only climbs sets no descent limit', () => {
    const hillClimb = simulateRide({}, { distanceM: 10_000, getElevationM: (atM) => 0.07 * atM });
    expect(calibrateFromRecordings([hillClimb]).pace?.descentLimitKmh).toBe(70);
  });

  test('stops do not slow the fitted pace', () => {
    const ride = simulateRide({ flatSpeedKmh: 30 }, { stops: [{ atM: 9000, durationS: 3600 }] });
    expect(calibrateFromRecordings([ride]).pace?.flatSpeedKmh).toBe(30);
  });

  test('calibrating a calibrated profile changes nothing', () => {
    const rides = [simulateRide(CLIMBER_PACE, HILLY), ...simulateFlatRides(28)];
    const { pace } = calibrateFromRecordings(rides);
    expect(calibrateFromRecordings(rides, { ...DEFAULT_RIDER_PROFILE, ...pace }).pace).toEqual(
      pace,
    );
  });

  test('the errors are the mean relative errors of the moving times', () => {
    // The harmonic mean of 30 and 36 km/h is 32.7 km/h.
    expect(calibrateFromRecordings(simulateFlatRides(30, 36)).calibration).toMatchObject({
      errorBefore: expect.closeTo((3 / 27 + 9 / 27) / 2, 3),
      errorAfter: expect.closeTo((2.7 / 32.7 + 3.3 / 32.7) / 2, 3),
    });
  });
});

describe('exclusions', () => {
  test('a hilly run is left out', () => {
    const run = createRecording(generateTrack({ ...HILLY, distanceM: 10_000 }), { speedKmh: 11 });
    expect(calibrateFromRecordings([run, ...simulateFlatRides(30)])).toMatchObject({
      exclusions: ['too-slow', null],
      pace: { flatSpeedKmh: 30, climbingEffort: 0 },
    });
  });

  test('a drive is left out', () => {
    const drive = createRecording(generateTrack(), { speedKmh: 65 });
    expect(calibrateFromRecordings([drive])).toMatchObject({
      exclusions: ['too-fast'],
      calibration: null,
    });
  });

  test('a ride under 3 km is left out', () => {
    expect(calibrateFromRecordings([simulateRide({}, { distanceM: 2900 })]).exclusions).toEqual([
      'too-short',
    ]);
  });

  test('a virtual ride that is much faster than the other rides is left out', () => {
    expect(calibrateFromRecordings(simulateFlatRides(25, 37, 25))).toMatchObject({
      exclusions: [null, 'outlier', null],
      pace: { flatSpeedKmh: 25 },
    });
  });

  test('two rides that disagree are both used', () => {
    expect(calibrateFromRecordings(simulateFlatRides(20, 36)).exclusions).toEqual([null, null]);
  });
});
