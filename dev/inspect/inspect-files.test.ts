import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import type { TrackPoint } from '@/domain/route/route-geometry';

import { inspectFiles } from './inspect-files';
import { parseInspectOptions } from './inspect-options';
import { recordRide } from '../fixtures/recording';
import { writeGpx } from '../fixtures/route-files';
import { generateTrack } from '../fixtures/tracks';

const directory = mkdtempSync(path.join(tmpdir(), 'ridevane-inspect-'));
afterAll(() => rmSync(directory, { recursive: true }));

function saveGpx(name: string, points: TrackPoint[]) {
  const file = path.join(directory, name);
  writeFileSync(file, writeGpx(points, { name }));
  return file;
}

const track = generateTrack({ distanceM: 18_000 });
const routeFile = saveGpx('route', track);
const rideFile = saveGpx(
  'ride',
  recordRide(track, { speedKmh: 36, stops: [{ atM: 9000, durationS: 600 }] }),
);

const runInspect = (...args: string[]) =>
  inspectFiles(parseInspectOptions(['--start', '2027-06-15T10:00:00Z', ...args]));

test('gives one result for each file, in order', () => {
  expect(
    runInspect(saveGpx('empty', []), routeFile, path.join(directory, 'missing')),
  ).toMatchObject([
    { error: 'no-track-points', message: expect.stringContaining('No track points found') },
    { route: { name: 'route', pointCount: 361, distanceM: 18_000 }, ride: null, verdict: null },
    { error: 'unreadable-file' },
  ]);
});

test('--out-and-back doubles the route', () => {
  expect(runInspect(routeFile, '--out-and-back')).toMatchObject([
    { route: { distanceM: 36_000, loop: 'outback' } },
  ]);
});

test('--weather scores the route', () => {
  expect(runInspect(routeFile, '--weather', '{"precipMm":8,"thunder":true}')).toMatchObject([
    { verdict: { score: 75, deductions: [{ factor: 'rain', points: 25 }], flags: ['thunder'] } },
  ]);
});

test('--profile sets the pace', () => {
  expect(
    runInspect(routeFile, '--weather', '{}', '--profile', '{"flatSpeedKmh":18}'),
  ).toMatchObject([{ verdict: { movingTimeS: 3600 } }]);
});

test('--replay takes the pace and stops of a ride', () => {
  expect(runInspect(routeFile, '--weather', '{}', '--replay', rideFile)).toMatchObject([
    { verdict: { elapsedTimeS: expect.closeTo(1800 + 600, -1) } },
  ]);
});

test('--replay refuses a ride on other roads', () => {
  expect(
    runInspect(saveGpx('east', generateTrack({ bearingDeg: 90 })), '--replay', rideFile),
  ).toMatchObject([{ error: 'ride-does-not-match' }]);
});

test('--calibrate fits the pace to a ride', () => {
  expect(runInspect(routeFile, '--weather', '{}', '--calibrate', rideFile)).toMatchObject([
    { verdict: { movingTimeS: expect.closeTo(1800, -2) } },
  ]);
});

test.each([
  ['--weather', '{"wind":5}'],
  ['--weather', 'calm'],
  ['--weather', '{"windMs":-3}'],
  ['--profile', '{"speed":30}'],
  ['--start', 'tomorrow'],
  ['--replay', 'missing.fit'],
  ['--calibrate', 'missing.fit'],
])('%s %s is refused with the name of the option', (option, value) => {
  expect(() => runInspect(routeFile, option, value)).toThrow(option.slice(2));
});
