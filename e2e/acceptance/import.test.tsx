import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { writeGpx, writeTcx } from '@dev/fixtures/route-files';
import { generateTrack } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { launchApp, pressButton } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

test('GPX import', async () => {
  const phone = await createTestPhone();
  const bytes = writeGpx(generateTrack({ shape: 'loop', distanceM: 40_000 }), {
    name: 'Polder loop',
  });
  phone.routeFileSource.setPickedFile({ fileName: 'polder.gpx', bytes });
  launchApp(phone);

  await pressButton('Import');
  await pressButton('Choose file');
  await pressButton('Save route');
  await findScore(100);
  await act(async () => router.back());

  expect(await screen.findByRole('button', { name: /^Polder loop.*40 km/ })).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: /^Polder loop, Tomorrow .*score 100/ }),
  ).toBeOnTheScreen();
});

test('Bad file', async () => {
  const phone = await createTestPhone();
  phone.routeFileSource.setPickedFile({ fileName: 'indoor.tcx', bytes: writeTcx([]) });
  launchApp(phone);

  await pressButton('Import');
  await pressButton('Choose file');

  expect(await screen.findByText('No track points found')).toBeOnTheScreen();
  expect(await phone.storage.routes.listRecords()).toEqual([]);
});
