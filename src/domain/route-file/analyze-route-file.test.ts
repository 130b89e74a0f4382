import { gzipSync } from 'node:zlib';

import { attempt } from 'es-toolkit';
import * as fc from 'fast-check';
import { zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';

import { writeDeeplyNestedGpx } from '@dev/fixtures/hostile-files';
import { writeFit, writeGpx, writeTcx } from '@dev/fixtures/route-files';
import { shiftTrackEast } from '@dev/fixtures/track-edits';
import { generateTrack } from '@dev/fixtures/tracks';

import { analyzeRouteFile } from './analyze-route-file';
import { MAX_FILE_SIZE_BYTES } from './file-size-limit';
import { runToCompletion } from '../incremental-task';
import { RouteImportError } from '../route/route-import-error';

const startedAt = Date.UTC(2027, 5, 15, 8);
const track = generateTrack({
  shape: 'oneway',
  distanceM: 3000,
  ascentMPerKm: 10,
  timing: { startedAt, speedKmh: 27 },
});

const analyzeBytes = (bytes: Uint8Array) => runToCompletion(analyzeRouteFile(bytes));

function givesRouteOrNamedError(bytes: Uint8Array): boolean {
  const [error, analysis] = attempt(() => analyzeBytes(bytes));
  if (!analysis) return error instanceof RouteImportError;
  return analysis.geometry.points
    .flatMap(Object.values)
    .every((value) => value === null || Number.isFinite(value));
}

describe.each([
  { format: 'GPX', bytes: writeGpx(track) },
  { format: 'TCX', bytes: writeTcx(track) },
  { format: 'FIT', bytes: writeFit(track) },
  { format: 'gzipped GPX', bytes: gzipSync(writeGpx(track)) },
  { format: 'gzipped FIT', bytes: gzipSync(writeFit(track)) },
  { format: 'zipped FIT', bytes: zipSync({ 'ride.fit': writeFit(track) }, { mtime: startedAt }) },
])('a recorded $format file', ({ bytes }) => {
  const offsets = fc.nat(bytes.length - 1);

  test('gives a route and a ride', () => {
    expect(analyzeBytes(bytes)).toMatchObject({
      pointCount: 61,
      isIncomplete: false,
      geometry: { distanceM: 3000, loop: 'oneway' },
      recording: { startedAt },
    });
  });

  test('gives a route or a named error when truncated anywhere', () => {
    fc.assert(
      fc.property(offsets, (length) => {
        expect(bytes.subarray(0, length)).toSatisfy(givesRouteOrNamedError);
      }),
    );
  });

  test('gives a route or a named error when any bytes change', () => {
    const mutationLists = fc.array(fc.tuple(offsets, fc.nat(255)), { minLength: 1 });

    fc.assert(
      fc.property(mutationLists, (mutations) => {
        const mutatedBytes = Uint8Array.from(bytes);
        for (const [offset, value] of mutations) mutatedBytes[offset] = value;

        expect(mutatedBytes).toSatisfy(givesRouteOrNamedError);
      }),
    );
  });
});

test.each([
  { format: 'TCX', writeFile: writeTcx },
  { format: 'FIT', writeFile: writeFit },
])('a $format course is not a recording, whatever its times', ({ writeFile }) => {
  expect(analyzeBytes(writeFile(track, { isCourse: true })).recording).toBeNull();
});

test('a GPS spike in a recording adds no distance to the route', () => {
  const bytes = writeGpx(shiftTrackEast(track, 50_000, 30, 31));

  expect(analyzeBytes(bytes).geometry.distanceM).toBeCloseTo(3000, -2);
});

test('a plan keeps a long first leg, however fast its generated times make it', () => {
  const plan = generateTrack({ distanceM: 10_000 })
    .toSpliced(1, 100)
    .map((point, index) => ({ ...point, time: startedAt + 1000 * index }));

  expect(analyzeBytes(writeGpx(plan)).geometry.distanceM).toBe(10_000);
});

test.each([
  { file: 'a TCX without points', bytes: writeTcx([]), code: 'no-track-points' },
  { file: 'a FIT without records', bytes: writeFit([]), code: 'no-track-points' },
  { file: 'a GPX with one point', bytes: writeGpx(track.slice(0, 1)), code: 'no-track-points' },
  { file: 'an empty file', bytes: new Uint8Array(), code: 'unsupported-format' },
  { file: 'KML', bytes: Buffer.from('<kml><Document/></kml>'), code: 'unsupported-format' },
  { file: 'a web page', bytes: Buffer.from('<!DOCTYPE html><html>'), code: 'unsupported-format' },
  { file: 'GeoJSON', bytes: Buffer.from('{"type":"LineString"}'), code: 'unsupported-format' },
  { file: 'deeply nested XML', bytes: writeDeeplyNestedGpx(100_000), code: 'unsupported-format' },
  { file: 'a file over 20 MB', bytes: new Uint8Array(MAX_FILE_SIZE_BYTES + 1), code: 'too-large' },
])('$file is refused as $code', ({ bytes, code }) => {
  expect(() => analyzeBytes(bytes)).toThrow(expect.objectContaining({ code }));
});
