import { act, fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import { US_UNITS } from '@/domain/units/units';
import { createRideSummary } from '@dev/fixtures/ride-summary';
import { simulateRide } from '@dev/fixtures/simulated-ride';

import { launchApp, pressButton, restartApp } from '../support/launch-app';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../support/test-phone';

const OWN_PROFILE = { ...DEFAULT_RIDER_PROFILE, flatSpeedKmh: 25 };

function addFlatRide({ storage }: TestPhone, name: string, flatSpeedKmh: number) {
  const recording = simulateRide({ flatSpeedKmh }, { distanceM: 20_000 });
  return storage.rides.addRide({ name, routeId: null, recording });
}

/** The rider has entered 25 km/h and has one ride at 30 km/h. */
async function createPhoneWithRide(options?: TestPhoneOptions) {
  const phone = await createTestPhone({ settings: { profile: OWN_PROFILE }, ...options });
  await addFlatRide(phone, 'Solo ride', 30);
  return phone;
}

async function readProfile({ storage }: TestPhone) {
  const { profile } = await storage.settings.readValue();
  return profile;
}

async function applyPace(buttonName = 'Use this pace') {
  await pressButton(buttonName);
  await screen.findByText('Your forecasts use this pace');
}

test('the screen shows the error before and after learning', async () => {
  launchApp(await createPhoneWithRide(), '/learn-pace');

  expect(await screen.findByLabelText('Before learning: 20% off')).toBeOnTheScreen();
  expect(screen.getByLabelText('After learning: <1% off')).toBeOnTheScreen();
});

test('the profile changes only on confirmation', async () => {
  const phone = await createPhoneWithRide();
  launchApp(phone, '/learn-pace');
  await screen.findByText('was 25 km/h');
  expect(await readProfile(phone)).toEqual(OWN_PROFILE);

  await applyPace();

  expect(await readProfile(phone)).toEqual({ ...OWN_PROFILE, flatSpeedKmh: 30 });
});

test('a reset restores the values that the rider entered, even after learning twice', async () => {
  const phone = await createPhoneWithRide();
  launchApp(phone, '/learn-pace');
  await applyPace();
  await act(() => addFlatRide(phone, 'Fast ride', 32));
  await applyPace('Update to this pace');
  restartApp(phone, '/learn-pace');

  await pressButton('Reset to my earlier pace');

  await screen.findByRole('button', { name: 'Use this pace' });
  expect(await readProfile(phone)).toEqual(OWN_PROFILE);
});

test('a ride that is switched off does not count', async () => {
  const phone = await createPhoneWithRide();
  await addFlatRide(phone, 'Chain gang', 35);
  launchApp(phone, '/learn-pace');

  fireEvent(await screen.findByLabelText('Chain gang'), 'valueChange', false);

  expect(await screen.findByText('30 km/h')).toBeOnTheScreen();
});

test('a ride that matches no route can be deleted here', async () => {
  const phone = await createPhoneWithRide();
  launchApp(phone, '/learn-pace');

  await pressButton(/^Delete the ride of/);
  await pressButton('Delete ride');

  await screen.findByText('No rides to learn from');
  expect(await phone.storage.rides.listRecords()).toEqual([]);
});

test('a run is left out with its reason', async () => {
  const phone = await createPhoneWithRide();
  await addFlatRide(phone, 'Park run', 11);
  launchApp(phone, '/learn-pace');

  expect(await screen.findByText(/Looks like a run or a walk/)).toBeOnTheScreen();
  expect(screen.getByText('30 km/h')).toBeOnTheScreen();
});

test('a downloaded Strava ride is never learned from', async () => {
  const phone = await createTestPhone();
  const { rides } = phone.storage;
  const recording = simulateRide({ flatSpeedKmh: 30 });
  await rides.upsertSummaries('activity', [createRideSummary(recording)]);
  for (const { id } of await rides.listRecords()) await rides.saveTrack(id, recording);
  launchApp(phone, '/learn-pace');

  expect(await screen.findByText('No rides to learn from')).toBeOnTheScreen();
  expect(await rides.listRecords()).toHaveLength(1);
});

test('speeds and distances are in the rider’s units', async () => {
  launchApp(await createPhoneWithRide({ region: { units: US_UNITS } }), '/learn-pace');

  expect(await screen.findByText('18.6 mph')).toBeOnTheScreen();
  expect(screen.queryByText(/km/)).not.toBeOnTheScreen();
});

test('the pace cannot be changed offline', async () => {
  const phone = await createPhoneWithRide();
  phone.networkMonitor.setIsOnline(false);
  launchApp(phone, '/learn-pace');

  expect(await screen.findByRole('button', { name: 'Use this pace' })).toBeDisabled();
});
