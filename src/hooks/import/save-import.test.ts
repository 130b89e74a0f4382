import { expect, test, vi } from 'vitest';

import { forEachWriteFault } from '@dev/fakes/faulty-stores';
import { createMemoryStorage } from '@dev/fakes/memory-storage';
import { createRecording } from '@dev/fixtures/recording';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { saveImport } from './save-import';

const clock = { now: () => Date.UTC(2027, 5, 15) };
const geometry = generateGeometry({ distanceM: 3000 });
const recording = createRecording(generateTrack({ distanceM: 3000 }));
const request = { name: 'Dunes', recording, target: { geometry } };

test('a ride that is imported twice is stored once', async () => {
  const storage = createMemoryStorage({ clock });
  const route = await saveImport(storage, request);

  await saveImport(storage, { ...request, target: { route } });

  expect(await storage.rides.listRecords()).toHaveLength(1);
});

test('a failed write of the ride rolls back its new route', async () => {
  const storage = createMemoryStorage({ clock });
  vi.spyOn(storage.rides, 'addRide').mockRejectedValue(new Error('disk full'));

  await expect(saveImport(storage, request)).rejects.toThrow('disk full');

  expect(await storage.routes.listRecords()).toEqual([]);
});

test('whichever write fails, the earlier route and every other listed route opens after a restart', async () => {
  const writeCount = await forEachWriteFault({
    arrange: (stores) =>
      createMemoryStorage({ clock, stores }).routes.addRoute({ name: 'Earlier', geometry }),
    act: (stores) => saveImport(createMemoryStorage({ clock, stores }), request),
    assert: async (stores) => {
      const { routes } = createMemoryStorage({ clock, stores });
      const records = await routes.listRecords();
      expect(records.map((route) => route.name)).toContain('Earlier');
      for (const { id } of records) expect(await routes.readTrack(id)).toEqual(geometry);
    },
  });

  expect(writeCount).toBeGreaterThanOrEqual(4);
});
