import { describe, expect, test, vi } from 'vitest';

import { createRouteSummary } from '@dev/fixtures/route-summary';
import { addFileRoute, createTestStorage } from '@dev/fixtures/test-storage';

describe.each([
  ['is not JSON', (text: string) => text.slice(0, 40)],
  [
    'has another format version',
    (text: string) => text.replace('"formatVersion":1', '"formatVersion":2'),
  ],
  ['lacks a field', (text: string) => text.replace('"distanceM"', '"length"')],
])('a record that %s', (_, corruptText) => {
  async function restartWithCorruptRecord() {
    const { storage, keyValueStore, fileStore, restartStorage } = createTestStorage();
    const { id } = await addFileRoute(storage, 'Corrupt');
    const intactRoute = await addFileRoute(storage, 'Intact');
    const key = `route:${id}`;
    keyValueStore.entries.set(key, corruptText(keyValueStore.entries.get(key) ?? ''));
    const countStored = () => ({
      keyCount: keyValueStore.entries.size,
      fileCount: fileStore.entries.size,
    });
    return { storage: restartStorage(), intactRoute, countStored };
  }

  test('is counted while the others load', async () => {
    const { storage, intactRoute } = await restartWithCorruptRecord();

    expect(await storage.routes.listRecords()).toEqual([intactRoute]);
    expect(await storage.countUnreadableRecords()).toBe(1);
  });

  test('stays on disk with its files after a purge', async () => {
    const { storage, countStored } = await restartWithCorruptRecord();

    await storage.purgeExpired();

    expect(countStored()).toEqual({ keyCount: 2, fileCount: 4 });
  });

  test('is deleted with its files on request', async () => {
    const { storage, countStored } = await restartWithCorruptRecord();

    await storage.deleteUnreadableRecords();

    expect(countStored()).toEqual({ keyCount: 1, fileCount: 2 });
  });
});

test('more records than one read batch all load', async () => {
  const { storage, restartStorage } = createTestStorage();
  const summaries = Array.from({ length: 250 }, (_, index) =>
    createRouteSummary({ externalId: `${index}` }),
  );
  await storage.routes.upsertSummaries('planner', summaries);

  expect(await restartStorage().routes.listRecords()).toHaveLength(250);
});

test('a failed read is tried again by the next call', async () => {
  const { storage, keyValueStore, restartStorage } = createTestStorage();
  const route = await addFileRoute(storage);
  const { routes } = restartStorage();
  vi.spyOn(keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('I/O error.'));

  await expect(routes.listRecords()).rejects.toThrow('I/O error.');

  expect(await routes.listRecords()).toEqual([route]);
});
