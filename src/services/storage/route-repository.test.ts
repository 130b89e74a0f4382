import { describe, expect, test } from 'vitest';

import { createRouteSummary } from '@dev/fixtures/route-summary';
import {
  addFileRoute,
  addPlatformRoute,
  addRouteSummary,
  createTestStorage,
  STORED_AT,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';

describe('an imported route', () => {
  test('survives a restart with its geometry', async () => {
    const { storage, restartStorage } = createTestStorage();
    const route = await addFileRoute(storage);

    const { routes } = restartStorage();

    expect(await routes.listRecords()).toEqual([route]);
    expect(await routes.readTrack(route.id)).toEqual(STORED_GEOMETRY);
  });

  test('is listed without reading a file', async () => {
    const { storage, fileStore, restartStorage } = createTestStorage();
    const route = await addFileRoute(storage);
    fileStore.readFile = () => Promise.reject(new Error('Unexpected read.'));

    expect(await restartStorage().routes.listRecords()).toEqual([route]);
  });

  test('keeps each of several concurrent updates', async () => {
    const { storage, restartStorage } = createTestStorage();
    const { id } = await addFileRoute(storage);

    await Promise.all([
      storage.routes.updateRoute(id, { name: 'Renamed' }),
      storage.routes.updateRoute(id, { isReversed: true }),
      storage.routes.updateRoute(id, { pacingRideId: 'ride' }),
    ]);

    expect(await restartStorage().routes.getRecord(id)).toMatchObject({
      name: 'Renamed',
      isReversed: true,
      pacingRideId: 'ride',
    });
  });

  test('refuses an update that would make its record unreadable', async () => {
    const { storage, restartStorage } = createTestStorage();
    const route = await addFileRoute(storage);

    await expect(storage.routes.updateRoute(route.id, { lastUsedAt: Number.NaN })).rejects.toThrow(
      'lastUsedAt',
    );

    expect(await restartStorage().routes.listRecords()).toEqual([route]);
  });

  test('leaves no key and no file when it is deleted', async () => {
    const { storage, keyValueStore, fileStore } = createTestStorage();
    const { id } = await addFileRoute(storage);

    await storage.routes.deleteRoute(id);

    expect([...keyValueStore.entries, ...fileStore.entries]).toEqual([]);
  });

  test('is not restored by an update that follows its deletion', async () => {
    const { storage, restartStorage } = createTestStorage();
    const { id } = await addFileRoute(storage);

    await Promise.all([
      storage.routes.deleteRoute(id),
      storage.routes.updateRoute(id, { name: 'Renamed' }),
    ]);

    expect(await restartStorage().routes.listRecords()).toEqual([]);
  });
});

describe('upsertSummaries', () => {
  test('saves a summary that is listed twice as one route', async () => {
    const { storage } = createTestStorage();

    await storage.routes.upsertSummaries('planner', [createRouteSummary(), createRouteSummary()]);

    expect(await storage.routes.listRecords()).toHaveLength(1);
  });

  test('keeps routes of two sources with the same external id apart', async () => {
    const { storage } = createTestStorage();

    await addRouteSummary(storage, 'planner');
    await addRouteSummary(storage, 'activity');

    expect(await storage.routes.listRecords()).toHaveLength(2);
  });

  test('takes the last use of a new route from its last change on the platform', async () => {
    const { storage } = createTestStorage();

    const route = await addRouteSummary(storage, 'planner', { externalUpdatedAt: 1000 });

    expect(route.lastUsedAt).toBe(1000);
  });

  test('keeps the track, the forecast and the rider’s choices of an unchanged route', async () => {
    const { storage } = createTestStorage();
    const route = await addPlatformRoute(storage, 'planner');
    const choices = { name: 'My name', isReversed: true, pacingRideId: 'ride', lastUsedAt: 5 };
    await storage.routes.updateRoute(route.id, choices);

    expect(await addRouteSummary(storage, 'planner')).toEqual({ ...route, ...choices });
  });

  test('follows a rename on the platform', async () => {
    const { storage } = createTestStorage();
    const { id } = await addRouteSummary(storage, 'planner');

    const route = await addRouteSummary(storage, 'planner', { name: 'New name' });

    expect(route).toMatchObject({ id, name: 'New name' });
  });

  test('deletes the track and the forecast of a route that changed on the platform', async () => {
    const { storage, fileStore } = createTestStorage();
    await addPlatformRoute(storage, 'planner');

    const route = await addRouteSummary(storage, 'planner', {
      externalUpdatedAt: STORED_AT,
      distanceM: 61_000,
    });

    expect(route).toMatchObject({ track: null, forecast: null, distanceM: 61_000 });
    expect(fileStore.entries.size).toBe(0);
  });

  test('does not restore a route that the rider deleted', async () => {
    const { storage, restartStorage } = createTestStorage();
    const { id } = await addRouteSummary(storage, 'planner');
    await storage.routes.deleteRoute(id);
    const { routes } = restartStorage();

    await routes.upsertSummaries('planner', [createRouteSummary()]);

    expect(await routes.listRecords()).toEqual([]);
  });

  test('restores a route that the rider deleted after its source is reconnected', async () => {
    const { storage } = createTestStorage();
    const { id } = await addRouteSummary(storage, 'planner');
    await storage.routes.deleteRoute(id);
    await storage.deleteSource('planner');

    await storage.routes.upsertSummaries('planner', [createRouteSummary()]);

    expect(await storage.routes.listRecords()).toHaveLength(1);
  });
});
