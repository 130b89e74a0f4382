import { expect, test, vi } from 'vitest';

import { UnreadableTrackError } from '@/domain/library/unreadable-track-error';
import {
  addFileRoute,
  addPlatformRoute,
  addRouteSummary,
  createTestStorage,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';

const createDownload = () => vi.fn(() => Promise.resolve(STORED_GEOMETRY));

test('a downloaded track is read from storage the next time', async () => {
  const { storage } = createTestStorage();
  const { id } = await addRouteSummary(storage, 'planner');
  const download = createDownload();

  await storage.routes.loadTrack(id, download);

  expect(await storage.routes.loadTrack(id, download)).toEqual(STORED_GEOMETRY);
  expect(download).toHaveBeenCalledTimes(1);
});

test('concurrent loads of one track share a download', async () => {
  const { storage } = createTestStorage();
  const { id } = await addRouteSummary(storage, 'planner');
  const download = createDownload();

  await Promise.all([
    storage.routes.loadTrack(id, download),
    storage.routes.loadTrack(id, download),
  ]);

  expect(download).toHaveBeenCalledTimes(1);
});

test('a downloaded track gives the route its distance, shape and time zone', async () => {
  const { storage } = createTestStorage();

  const route = await addPlatformRoute(storage, 'planner');

  expect(route).toMatchObject({
    distanceM: STORED_GEOMETRY.distanceM,
    loop: 'loop',
    timeZone: STORED_GEOMETRY.timeZone,
  });
});

test('the files of a platform route are in the cache directory', async () => {
  const { storage, fileStore } = createTestStorage();

  await addPlatformRoute(storage, 'activity');

  expect(await fileStore.listFileNames('cache')).toHaveLength(2);
  expect(await fileStore.listFileNames('documents')).toEqual([]);
});

test('an evicted platform track is downloaded again', async () => {
  const { storage, fileStore } = createTestStorage();
  const { id } = await addPlatformRoute(storage, 'planner');
  fileStore.entries.clear();

  expect(await storage.routes.loadTrack(id, createDownload())).toEqual(STORED_GEOMETRY);
});

test('a failed download rejects and keeps the route', async () => {
  const { storage } = createTestStorage();
  const route = await addRouteSummary(storage, 'planner');

  const result = storage.routes.loadTrack(route.id, () => Promise.reject(new Error('Timeout.')));

  await expect(result).rejects.toThrow('Timeout.');
  expect(await storage.routes.listRecords()).toEqual([route]);
});

test('a track that arrives after a disconnect is not stored', async () => {
  const { storage, keyValueStore, fileStore } = createTestStorage();
  const { id } = await addRouteSummary(storage, 'planner');

  await storage.routes.loadTrack(id, async () => {
    await storage.deleteSource('planner');
    return STORED_GEOMETRY;
  });

  expect([...keyValueStore.entries, ...fileStore.entries]).toEqual([]);
});

test.each([
  ['is truncated', (text: string) => text.slice(0, -20)],
  ['has a short column', (text: string) => text.replace(/"lon":\[[^,]+,/, '"lon":[')],
  ['has text in a column', (text: string) => text.replace(/"lon":\[[^,]+/, '"lon":["5"')],
])('an imported track that %s is reported and left on disk', async (_, corruptText) => {
  const { storage, fileStore } = createTestStorage();
  const { id } = await addFileRoute(storage);
  for (const [path, text] of fileStore.entries) fileStore.entries.set(path, corruptText(text));

  await expect(storage.routes.readTrack(id)).rejects.toThrow(UnreadableTrackError);

  expect(fileStore.entries.size).toBe(2);
});
