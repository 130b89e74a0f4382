import { expect, test } from 'vitest';

import { summarizeRecording } from '@/domain/ride/ride-summary';
import { createRecording } from '@dev/fixtures/recording';
import { createTestStorage } from '@dev/fixtures/test-storage';
import { generateTrack } from '@dev/fixtures/tracks';

const recording = createRecording(generateTrack({ distanceM: 5000 }), {
  stops: [{ atM: 2000, durationS: 300 }],
});

test('an imported ride survives a restart with its recording', async () => {
  const { storage, restartStorage } = createTestStorage();
  const ride = await storage.rides.addRide({ name: 'Sunday', routeId: null, recording });

  const { rides } = restartStorage();

  expect(await rides.listRecords()).toEqual([ride]);
  expect(await rides.readTrack(ride.id)).toEqual(recording);
});

test('a platform ride survives a restart without a recording', async () => {
  const { storage, restartStorage } = createTestStorage();
  const summary = {
    ...summarizeRecording(recording),
    externalId: '1',
    externalUpdatedAt: null,
    expiresAt: null,
    name: 'Sunday',
    deviceName: 'Garmin Edge 840',
  };

  await storage.rides.upsertSummaries('activity', [summary]);

  expect(await restartStorage().rides.listRecords()).toMatchObject([{ ...summary, track: null }]);
});
