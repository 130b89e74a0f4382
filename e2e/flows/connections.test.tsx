import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { createFakeAuthBrowser } from '@dev/fakes/fake-auth-browser';

import {
  advanceTimers,
  launchApp,
  pressButton,
  restartApp,
  returnToForeground,
} from '../support/launch-app';
import { launchConnected } from '../support/launch-connected';
import { createTestPhone } from '../support/test-phone';

test('a platform without server credentials says that it is unavailable', async () => {
  const phone = await createTestPhone();
  phone.gateways.activity.state.isAvailable = false;

  launchApp(phone, '/connections');

  expect(await screen.findByLabelText('Strava, Unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect with Strava' })).not.toBeOnTheScreen();
});

test('a connected platform leads on to its routes', async () => {
  await launchConnected('planner', ['Club loop']);

  await pressButton('See your routes');

  expect(await screen.findByLabelText('Options for Club loop')).toBeOnTheScreen();
});

test('denying access says so and stays disconnected', async () => {
  const authBrowser = createFakeAuthBrowser({ error: 'access_denied' });
  launchApp(await createTestPhone({ adapters: { authBrowser } }), '/connections');

  await pressButton('Connect with Strava');

  expect(await screen.findByText(/You didn’t allow access/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Strava, Disconnected')).toBeOnTheScreen();
});

test('connecting syncs once, although closing the browser also returns to the foreground', async () => {
  const authBrowser = createFakeAuthBrowser();
  const { openAuthSession } = authBrowser;
  const consent = Promise.withResolvers<null>();
  authBrowser.openAuthSession = (url) => consent.promise.then(() => openAuthSession(url));
  const phone = await createTestPhone({ adapters: { authBrowser } });
  const createClient = jest.spyOn(phone.gateways.activity, 'createClient');
  launchApp(phone, '/connections');
  await pressButton('Connect with Strava');

  await returnToForeground();
  consent.resolve(null);
  await screen.findByLabelText('Last sync: just now');
  await advanceTimers(1000);

  expect(createClient).toHaveBeenCalledTimes(1);
});

test('a withheld permission is named, with Reconnect', async () => {
  const authBrowser = createFakeAuthBrowser({ scope: 'read,read_all' });
  launchApp(await createTestPhone({ adapters: { authBrowser } }), '/connections');

  await pressButton('Connect with Strava');
  await screen.findByLabelText('Last sync: just now');

  expect(await screen.findByText(/can’t see your rides/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reconnect Strava' })).toBeEnabled();
});

test('a rate limit is reported and keeps the routes', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  phone.gateways.activity.state.errorCode = 'rate-limited';

  await pressButton(/^Sync now/);

  expect(await screen.findByText(/Try again in 15 minutes/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Routes: 1')).toBeOnTheScreen();
});

test('Reconnect restores an expired connection', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  const { state } = phone.gateways.activity;
  state.errorCode = 'authorization-expired';
  await pressButton(/^Sync now/);
  await screen.findByLabelText('Strava, Expired');
  Object.assign(state, { errorCode: null, routeNames: ['Coast', 'Hills'] });

  await pressButton('Reconnect Strava');

  expect(await screen.findByLabelText('Routes: 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Strava, Connected')).toBeOnTheScreen();
});

test('Home leads to Connections when an automatic sync finds the sign-in expired', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  phone.gateways.activity.state.errorCode = 'authorization-expired';
  phone.clock.advanceBy(2 * millisecondsInDay);
  const app = restartApp(phone);

  await pressButton('Reconnect');

  expect(await screen.findByLabelText('Strava, Expired')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/connections');
});

test('a failed disconnect is shown and can be repeated', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  jest.spyOn(phone.keyValueStore, 'deleteKeys').mockRejectedValueOnce(new Error('Write failed.'));

  await pressButton('Disconnect Strava');
  await pressButton('Disconnect and delete');

  expect(await screen.findByText(/Couldn’t delete all your Strava data/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Disconnect Strava', disabled: false }),
  ).toBeOnTheScreen();
});

test('a return to the foreground purges expired routes', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  phone.gateways.activity.state.errorCode = 'unreachable';
  phone.clock.advanceBy(7 * millisecondsInDay);

  await returnToForeground();

  await waitFor(() => expect(phone.fileStore.entries.size).toBe(0));
});

test('a due sync waits until the phone is online', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  act(() => phone.networkMonitor.setIsOnline(false));
  phone.clock.advanceBy(2 * millisecondsInDay);
  await returnToForeground();
  await advanceTimers(1000);
  expect(screen.getByLabelText('Last sync: 2 days ago')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sync now/ })).toBeDisabled();

  act(() => phone.networkMonitor.setIsOnline(true));

  expect(await screen.findByLabelText('Last sync: just now')).toBeOnTheScreen();
});

test('without a subscription nothing syncs, and Disconnect stays available', async () => {
  const phone = await launchConnected('activity', ['Coast']);
  phone.entitlementService.setState('expired');
  phone.clock.advanceBy(2 * millisecondsInDay);

  restartApp(phone, '/connections');
  await screen.findByText('Syncing needs a subscription');
  await advanceTimers(1000);

  expect(screen.getByLabelText('Last sync: 2 days ago')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Sync now/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Disconnect Strava' })).toBeEnabled();
});
