import { expect, test } from 'vitest';

import { createPolygonGeometry } from '@dev/fixtures/polygon-geometry';
import { generateTrack } from '@dev/fixtures/tracks';

import { runToCompletion } from '../incremental-task';
import { computeDistanceM } from './geodesy';
import { measureTrack } from './measure-track';
import { getPointAtDistance } from './point-at-distance';
import { simplifyPoints } from './simplify-points';

const track = generateTrack({ shape: 'loop', spacingM: 7, ascentMPerKm: 20 });
const points = runToCompletion(measureTrack(track));
const keptPoints = runToCompletion(simplifyPoints(points));

test('a dense recording loses over 90% of its points', () => {
  expect(keptPoints.length).toBeLessThan(track.length / 10);
});

test('the position at every distance stays within 5 m', () => {
  const errorsM = points.map((point) =>
    computeDistanceM(point, getPointAtDistance(keptPoints, point.distanceM)),
  );

  expect(Math.max(...errorsM)).toBeLessThan(5.05);
});

test('the elevation at every distance stays within 1.5 m', () => {
  const errorsM = points.map(({ elevationM, distanceM }) =>
    Math.abs(elevationM - getPointAtDistance(keptPoints, distanceM).elevationM),
  );

  expect(Math.max(...errorsM)).toBeLessThanOrEqual(1.5);
});

test('repeated passes of one straight road are all kept', () => {
  const geometry = createPolygonGeometry([0, 0], [0, 1000], [0, 0], [0, 2000]);

  expect(geometry.points.map((point) => point.distanceM)).toEqual([0, 1000, 2000, 4000]);
});
