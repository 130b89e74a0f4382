import { QueryClientProvider } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createRecording } from '@dev/fixtures/recording';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { advanceTimers, launchApp, pressButton } from '../support/launch-app';
import { createTestPhone, type TestPhone } from '../support/test-phone';

const findOnboarding = () => screen.findByLabelText('Step 1 of 3');

const countEntries = ({ keyValueStore, fileStore, secureStore }: TestPhone) =>
  [keyValueStore, fileStore, secureStore].map(({ entries }) => entries.size);

/** The rider has an imported route and ride, both platforms, and forecasts on Home. */
async function openSettingsAfterUse() {
  const phone = await createTestPhone();
  const { routes, rides } = phone.storage;
  await routes.addRoute({ name: 'Dune road', geometry: generateGeometry({ distanceM: 5000 }) });
  await rides.addRide({
    name: 'Dune ride',
    routeId: null,
    recording: createRecording(generateTrack({ distanceM: 5000 })),
  });
  for (const source of ['activity', 'planner'] as const) {
    phone.gateways[source].state.routeNames = [`Dune ${source}`];
    await phone.connections[source].connect();
  }
  launchApp(phone);
  await screen.findAllByText('Dune planner');
  await advanceTimers(2000);
  await act(async () => router.navigate('/settings'));
  return phone;
}

async function deleteAllData() {
  await pressButton('Delete all data');
  await pressButton('Delete everything');
}

test('leaves no record, file, token or map tile, and returns to onboarding', async () => {
  const phone = await openSettingsAfterUse();
  expect(countEntries(phone)).not.toContain(0);

  await deleteAllData();
  await findOnboarding();
  await advanceTimers(60_000);

  expect(countEntries(phone)).toEqual([0, 0, 0]);
  expect(phone.clearMapCache).toHaveBeenCalled();
});

test('leaves no route in the query cache', async () => {
  await openSettingsAfterUse();
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  const serializeCache = () => JSON.stringify(client.getQueriesData({}));
  expect(serializeCache()).toContain('Dune');

  await deleteAllData();
  await findOnboarding();

  expect(serializeCache()).not.toContain('Dune');
});

test('works offline', async () => {
  const phone = await openSettingsAfterUse();
  await act(async () => phone.networkMonitor.setIsOnline(false));

  await deleteAllData();
  await findOnboarding();

  expect(countEntries(phone)).toEqual([0, 0, 0]);
});

test('deletes nothing without the confirmation', async () => {
  const phone = await openSettingsAfterUse();
  const initialCounts = countEntries(phone);

  await pressButton('Delete all data');
  await pressButton('Cancel');

  expect(countEntries(phone)).toEqual(initialCounts);
});

test('reports a failure, and a second attempt completes', async () => {
  const phone = await openSettingsAfterUse();
  jest.spyOn(phone.fileStore, 'deleteAllFiles').mockRejectedValueOnce(new Error('I/O error.'));

  await deleteAllData();
  expect(await screen.findByText(/Couldn’t delete all your data/)).toBeOnTheScreen();
  await deleteAllData();
  await findOnboarding();

  expect(countEntries(phone)).toEqual([0, 0, 0]);
});
