import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { router } from 'expo-router';

import { pressButton, restartApp } from '../support/launch-app';
import { launchConnected } from '../support/launch-connected';
import type { TestPhone } from '../support/test-phone';

const listRouteKeys = ({ keyValueStore }: TestPhone) =>
  [...keyValueStore.entries.keys()].filter((key) => key.startsWith('route:'));

test('Retention', async () => {
  const phone = await launchConnected('activity', ['Club loop']);
  act(() => router.dismissTo('/'));
  expect(await screen.findAllByText('Club loop')).not.toHaveLength(0);
  // The track and the forecast that was derived from it.
  await waitFor(() => expect(phone.fileStore.entries.size).toBe(2));
  expect(listRouteKeys(phone)).toHaveLength(1);
  // Otherwise the automatic sync would fetch the route again.
  phone.gateways.activity.state.errorCode = 'unreachable';

  phone.clock.advanceBy(8 * millisecondsInDay);
  restartApp(phone);

  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
  expect(screen.queryByText('Club loop')).not.toBeOnTheScreen();
  expect(listRouteKeys(phone)).toEqual([]);
  expect(phone.fileStore.entries.size).toBe(0);
});

test('Disconnect', async () => {
  const phone = await launchConnected('planner', ['Coast', 'Hills', 'Valley']);
  expect(screen.getByLabelText('Routes: 3')).toBeOnTheScreen();
  expect(listRouteKeys(phone)).toHaveLength(3);

  await pressButton('Disconnect Ride with GPS');
  expect(screen.getByText(/This deletes 3 routes from this phone/)).toBeOnTheScreen();
  await pressButton('Disconnect and delete');

  expect(await screen.findByLabelText('Ride with GPS, Disconnected')).toBeOnTheScreen();
  expect(
    await screen.findByText('Your Ride with GPS data is deleted from this phone.'),
  ).toBeOnTheScreen();
  expect(listRouteKeys(phone)).toEqual([]);
  expect(phone.fileStore.entries.size).toBe(0);
  expect(phone.secureStore.entries.size).toBe(0);
  expect(phone.gateways.planner.state.revocationCount).toBe(1);
  restartApp(phone);
  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
});
