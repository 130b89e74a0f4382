import { expect, test } from 'vitest';

import { generateSampleAccounts } from './sample-accounts';
import { startSyncedHarness } from './testing/platform-harness';

test('each of the 14 sample rides downloads with its stops', async () => {
  const { strava } = generateSampleAccounts(Date.UTC(2027, 5, 15));
  const { storage, trackDownloader } = await startSyncedHarness('activity', strava);
  const rides = await storage.rides.listRecords();

  expect(rides).toHaveLength(14);
  for (const { id, name } of rides) {
    const { stops } = await storage.rides.loadTrack(id, trackDownloader.downloadRecording);
    expect(stops).toHaveLength(name === 'Coffee Ride' ? 2 : 1);
  }
});
