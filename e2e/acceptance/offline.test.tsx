import { act, screen } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';

import { generateGeometry } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { launchApp, pressButton, restartApp } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

test('Offline cache', async () => {
  // 2 mm of rain on a ride of under an hour removes 2 × 5 points.
  const phone = await createTestPhone({ weather: { precipMm: 2 } });
  const geometry = generateGeometry({ distanceM: 20_000 });
  const route = await phone.storage.routes.addRoute({ name: 'North road', geometry });
  launchApp(phone, `/route/${route.id}`);
  await findScore(90);

  act(() => phone.networkMonitor.setIsOnline(false));
  phone.forecastClient.setMode('failing');
  phone.clock.advanceBy(3 * millisecondsInHour);
  const app = restartApp(phone);
  await pressButton(/^North road, Today .*score 90/);

  expect(app.getPathname()).toBe(`/route/${route.id}`);
  expect(await findScore(90)).toBeOnTheScreen();
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  expect(screen.getByText('Forecast from 3 h ago')).toBeOnTheScreen();
  expect(phone.forecastClient.requests).toHaveLength(1);
});
