import { expect, test, vi } from 'vitest';

import type { TrackPoint } from '@/domain/route/route-geometry';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createRecording } from '@dev/fixtures/recording';
import { rotateTrack } from '@dev/fixtures/track-edits';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { findMatchingRoute } from './find-matching-route';

const SHAPES = ['straight', 'oneway', 'loop', 'outback'] as const;

const storage = createMemoryStorage({ clock: { now: () => 0 } });
for (const shape of SHAPES) {
  await storage.routes.addRoute({ name: shape, geometry: generateGeometry({ shape }) });
}

const findRoute = (track: TrackPoint[]) => findMatchingRoute({ storage }, createRecording(track));

test.each(SHAPES)('a ride finds its saved %s route', async (shape) => {
  expect(await findRoute(generateTrack({ shape }))).toMatchObject({ name: shape });
});

test('a ride finds a loop that starts elsewhere', async () => {
  const ride = rotateTrack(generateTrack({ shape: 'loop' }), 0.4);
  expect(await findRoute(ride)).toMatchObject({ name: 'loop' });
});

test('a ride on 70% of a route finds none', async () => {
  const track = generateTrack({ shape: 'oneway' });
  expect(await findRoute(track.slice(0, 0.7 * track.length))).toBeNull();
});

test('a route with an unreadable track is skipped', async () => {
  vi.spyOn(storage.routes, 'readTrack').mockRejectedValueOnce(new Error('Corrupt file.'));
  expect(await findRoute(generateTrack({ shape: 'straight' }))).toBeNull();
});
