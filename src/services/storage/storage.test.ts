import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';

import { DEFAULT_SETTINGS } from '@/domain/library/settings';
import {
  addFileRoute,
  addPlatformRoute,
  addRouteSummary,
  createTestStorage,
  STORED_AT,
  STORED_GEOMETRY,
} from '@dev/fixtures/test-storage';

const expiresAt = STORED_AT + millisecondsInWeek;

describe('expiry', () => {
  test('an expired route is not returned before the purge', async () => {
    const { storage, clock } = createTestStorage();
    const { id } = await addPlatformRoute(storage, 'activity', { expiresAt });

    clock.advanceBy(millisecondsInWeek);

    expect(await storage.routes.listRecords()).toEqual([]);
    expect(await storage.routes.getRecord(id)).toBeNull();
    expect(await storage.routes.readTrack(id)).toBeNull();
    expect(await storage.forecasts.readForecast(id)).toBeNull();
  });

  test('the purge deletes an expired route with its files and keeps the others', async () => {
    const { storage, keyValueStore, fileStore, clock } = createTestStorage();
    const { id } = await addFileRoute(storage);
    await addPlatformRoute(storage, 'activity', { expiresAt });
    clock.advanceBy(millisecondsInWeek);

    await storage.purgeExpired();

    expect(await keyValueStore.listKeys()).toEqual([`route:${id}`]);
    expect(await fileStore.listFileNames('cache')).toEqual([]);
    expect(await fileStore.listFileNames('documents')).toHaveLength(2);
  });

  test.each([
    [13, 2],
    [15, 1],
  ])('after %i days the purge leaves %i of a track and a forecast', async (dayCount, fileCount) => {
    const { storage, fileStore, clock, restartStorage } = createTestStorage();
    const { id } = await addFileRoute(storage);
    clock.advanceBy(dayCount * millisecondsInDay);

    await restartStorage().purgeExpired();

    expect(fileStore.entries.size).toBe(fileCount);
    expect(await restartStorage().routes.readTrack(id)).toEqual(STORED_GEOMETRY);
  });

  test('a sync renews a record but not its track', async () => {
    const { storage, fileStore, clock } = createTestStorage();
    await addPlatformRoute(storage, 'activity', { expiresAt });
    await addRouteSummary(storage, 'activity', { expiresAt: expiresAt + millisecondsInDay });
    clock.advanceBy(millisecondsInWeek);

    await storage.purgeExpired();

    expect(await storage.routes.listRecords()).toMatchObject([{ track: null, forecast: null }]);
    expect(fileStore.entries.size).toBe(0);
  });
});

describe('orphan files', () => {
  test('are deleted by the purge', async () => {
    const { storage, fileStore } = createTestStorage();
    await fileStore.writeFile({ directory: 'documents', name: 'record.file.json' }, '{}');

    await storage.purgeExpired();

    expect(fileStore.entries.size).toBe(0);
  });

  test('are not deleted when the records cannot be read', async () => {
    const { storage, keyValueStore, fileStore, restartStorage } = createTestStorage();
    await addFileRoute(storage);
    vi.spyOn(keyValueStore, 'readValues').mockRejectedValue(new Error('I/O error.'));

    await expect(restartStorage().purgeExpired()).rejects.toThrow('I/O error.');

    expect(fileStore.entries.size).toBe(2);
  });

  test('do not include the file of a route that is being saved', async () => {
    const { storage } = createTestStorage();

    const [{ id }] = await Promise.all([
      storage.routes.addRoute({ name: 'New', geometry: STORED_GEOMETRY }),
      storage.purgeExpired(),
    ]);

    expect(await storage.routes.readTrack(id)).toEqual(STORED_GEOMETRY);
  });
});

test('deleteSource deletes the records and files of that source only', async () => {
  const { storage, fileStore, restartStorage } = createTestStorage();
  const activityRoute = await addPlatformRoute(storage, 'activity');
  await addPlatformRoute(storage, 'planner');

  await storage.deleteSource('planner');

  expect(await restartStorage().routes.listRecords()).toEqual([activityRoute]);
  expect(fileStore.entries.size).toBe(2);
});

test('deleteAll leaves no key and no file', async () => {
  const { storage, keyValueStore, fileStore } = createTestStorage();
  await keyValueStore.writeEntries([
    ['route:corrupt', '{'],
    ['connection', '{}'],
  ]);
  await addFileRoute(storage);
  await addPlatformRoute(storage, 'activity');
  await storage.settings.updateValue((settings) => ({ ...settings, isOnboardingCompleted: true }));

  await storage.deleteAll();

  expect([...keyValueStore.entries, ...fileStore.entries]).toEqual([]);
  expect(await storage.routes.listRecords()).toEqual([]);
});

describe('settings', () => {
  test('keep each of two concurrent updates', async () => {
    const { storage, restartStorage } = createTestStorage();
    const units = { distance: 'mi', temperature: 'F' } as const;

    await Promise.all([
      storage.settings.updateValue((settings) => ({ ...settings, units })),
      storage.settings.updateValue((settings) => ({ ...settings, isOnboardingCompleted: true })),
    ]);

    expect(await restartStorage().settings.readValue()).toMatchObject({
      units,
      isOnboardingCompleted: true,
    });
  });
});

async function overwriteUnreadableSettings() {
  const testStorage = createTestStorage();
  testStorage.keyValueStore.entries.set('settings', '{');
  await testStorage.storage.settings.updateValue((settings) => settings);
  return testStorage;
}

describe('unreadable settings', () => {
  test('are replaced by the defaults', async () => {
    const { storage } = await overwriteUnreadableSettings();

    expect(await storage.settings.readValue()).toEqual(DEFAULT_SETTINGS);
  });

  test('stay on disk and are reported', async () => {
    const { storage, keyValueStore } = await overwriteUnreadableSettings();

    expect([...keyValueStore.entries.values()]).toContain('{');
    expect(await storage.hasUnreadableSettings()).toBe(true);
  });

  test('are deleted on request', async () => {
    const { storage } = await overwriteUnreadableSettings();

    await storage.deleteUnreadableRecords();

    expect(await storage.hasUnreadableSettings()).toBe(false);
  });
});
