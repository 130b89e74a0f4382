import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { generateGeometry } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import {
  advanceTimers,
  launchApp,
  pressButton,
  restartApp,
  returnToForeground,
} from '../support/launch-app';
import { createTestPhone, TEST_NOW } from '../support/test-phone';

/** Scores 90 on a ride of under an hour, where the default weather scores 100. */
const RAIN = { precipMm: 2 };

async function createPhoneWithRoute() {
  const phone = await createTestPhone();
  const geometry = generateGeometry({ distanceM: 10_000 });
  const { id } = await phone.storage.routes.addRoute({ name: 'North road', geometry });
  return { phone, routePath: `/route/${id}` };
}

/** Leaves the app on a verdict of 100 that is 2 h old, while the server now forecasts rain. */
async function launchWithStaleForecast() {
  const { phone, routePath } = await createPhoneWithRoute();
  launchApp(phone, routePath);
  await findScore(100);
  phone.clock.advanceBy(2 * millisecondsInHour);
  phone.forecastClient.setWeather(RAIN);
  return { phone, routePath };
}

test('a stale forecast is refreshed on return to the foreground', async () => {
  await launchWithStaleForecast();

  await returnToForeground();

  expect(await findScore(90)).toBeOnTheScreen();
});

test('a forecast that becomes stale on screen is refreshed', async () => {
  await launchWithStaleForecast();

  await advanceTimers(millisecondsInMinute);

  expect(await findScore(90)).toBeOnTheScreen();
});

test('a slow server leaves the cached verdict on screen, with its age after 10 s', async () => {
  const { phone, routePath } = await launchWithStaleForecast();
  phone.forecastClient.setMode('slow');

  restartApp(phone, routePath);
  expect(await findScore(100)).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t update')).toBeNull();
  await advanceTimers(10_000);

  expect(await screen.findByText('Couldn’t update')).toBeOnTheScreen();
  expect(screen.getByText('Forecast from 2 h ago')).toBeOnTheScreen();
  expect(await findScore(100)).toBeOnTheScreen();
});

test('a refresh that the server refused can be retried from the banner', async () => {
  const { phone } = await launchWithStaleForecast();
  phone.forecastClient.setMode('failing');
  await returnToForeground();
  await screen.findByText('Couldn’t update');

  phone.forecastClient.setMode('ok');
  await pressButton('Retry');

  expect(await findScore(90)).toBeOnTheScreen();
  expect(screen.queryByText('Couldn’t update')).toBeNull();
});

test('an unreachable server without a cached forecast offers a retry', async () => {
  const { phone, routePath } = await createPhoneWithRoute();
  phone.forecastClient.setMode('failing');
  launchApp(phone, routePath);
  await screen.findByText('Forecast not yet available');

  phone.forecastClient.setMode('ok');
  await pressButton('Try again');

  expect(await findScore(100)).toBeOnTheScreen();
  expect(phone.forecastClient.requests).toHaveLength(2);
});

test('a missing forecast loads by itself when the phone is back online', async () => {
  const { phone, routePath } = await createPhoneWithRoute();
  phone.networkMonitor.setIsOnline(false);
  launchApp(phone, routePath);
  await screen.findByText('Forecast not yet available');

  act(() => phone.networkMonitor.setIsOnline(true));

  expect(await findScore(100)).toBeOnTheScreen();
});

test('an old forecast from the server shows its age and is not requested again at once', async () => {
  const { phone, routePath } = await createPhoneWithRoute();
  phone.forecastClient.setFetchedAt(TEST_NOW - 9 * millisecondsInHour);
  launchApp(phone, routePath);
  await findScore(100);

  await returnToForeground();
  await advanceTimers(10 * millisecondsInMinute);

  expect(screen.getByText('Forecast from 9 h ago')).toBeOnTheScreen();
  expect(phone.forecastClient.requests).toHaveLength(1);
});

test('the heatmap works after a restart offline', async () => {
  const { phone, routePath } = await launchWithStaleForecast();
  act(() => phone.networkMonitor.setIsOnline(false));

  restartApp(phone, `${routePath}/heatmap`);

  expect(await screen.findByLabelText(/^Saturday 08:00, score 100/)).toBeOnTheScreen();
  expect(screen.getByText('Forecast from 2 h ago')).toBeOnTheScreen();
});
