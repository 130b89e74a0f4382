import { screen } from '@testing-library/react-native';

import { createRecording } from '@dev/fixtures/recording';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { launchApp, pressButton } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

test('Replay pacing', async () => {
  const phone = await createTestPhone();
  const route = await phone.storage.routes.addRoute({
    name: 'North road',
    geometry: generateGeometry({ distanceM: 40_000 }),
  });
  // The ride has the profile's flat speed, so each 20 km takes 44 min 27 s in either pacing mode.
  const recording = createRecording(generateTrack({ distanceM: 40_000 }), {
    speedKmh: 27,
    stops: [{ atM: 20_000, durationS: 20 * 60 }],
  });
  await phone.storage.rides.addRide({ name: 'Café ride', routeId: null, recording });
  launchApp(phone, `/route/${route.id}`);
  expect(await screen.findByLabelText(/^Arrive 11:28/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Refill at/)).not.toBeOnTheScreen();

  await pressButton('Pacing: physics');
  await pressButton(/1 stop of 20 min at km 20/, 'radio');

  expect(await screen.findByLabelText(/^Arrive 11:48/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Arrive 10:44/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Leave 11:04/)).toBeOnTheScreen();
  expect(screen.getByText('Refill at km 20')).toBeOnTheScreen();
});
