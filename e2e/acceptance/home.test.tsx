import { screen } from '@testing-library/react-native';

import { generateGeometry } from '@dev/fixtures/tracks';

import { launchApp, pressButton } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

test('Empty start', async () => {
  launchApp(await createTestPhone());

  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect' })).toBeOnTheScreen();
});

test('Heatmap', async () => {
  const phone = await createTestPhone();
  const route = await phone.storage.routes.addRoute({
    name: 'North road',
    geometry: generateGeometry({ distanceM: 20_000 }),
  });
  const app = launchApp(phone, `/route/${route.id}`);

  await pressButton(/Heatmap/);
  await pressButton(/^Saturday 08:00, score 100/);

  expect(await screen.findByText(/Saturday 08:00/)).toBeOnTheScreen();
  expect(app.getPathnameWithParams()).toBe(
    `/route/${route.id}?start=${Date.parse('2027-06-19T06:00:00Z')}`,
  );
});
