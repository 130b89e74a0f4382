import { fireEvent, screen } from '@testing-library/react-native';

import type { EntitlementState } from '@/domain/entitlement/entitlement';

import { advanceTimers, launchApp, pressButton } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

const getTrialButton = () => screen.getByRole('button', { name: 'Start free trial' });
const findHome = () => screen.findByText('Add a route');

async function openPaywall(entitlement: EntitlementState = 'none') {
  const phone = await createTestPhone({ entitlement });
  const app = launchApp(phone);
  await screen.findByText('Find your tailwind');
  return { app, store: phone.entitlementService };
}

test('offers both plans at the configured prices, with the trial on the yearly one', async () => {
  await openPaywall();

  const [yearly, weekly] = screen.getAllByRole('radio');
  expect(yearly).toHaveTextContent('Yearly3-day free trial€29.99 a year (€0.58 a week)');
  expect(weekly).toHaveTextContent('Weekly€1.99 a week');
});

test('states the renewal terms of the selected plan', async () => {
  await openPaywall();
  expect(
    screen.getByText(/^Free for 3 days, then €29.99 a year.*Renews automatically/),
  ).toBeOnTheScreen();

  await pressButton(/Weekly/, 'radio');

  expect(screen.getByText(/^€1.99 a week.*Renews automatically/)).toBeOnTheScreen();
});

test('promises no second trial to a former subscriber', async () => {
  await openPaywall('expired');

  expect(screen.getByRole('button', { name: 'Subscribe for €29.99 a year' })).toBeOnTheScreen();
  expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
});

test('a purchase of the selected plan leads to Home', async () => {
  const { store } = await openPaywall();

  await pressButton(/Weekly/, 'radio');
  await pressButton('Subscribe for €1.99 a week');

  expect(await findHome()).toBeOnTheScreen();
  expect(await store.getEntitlement()).toMatchObject({ plan: 'weekly', state: 'active' });
});

test('a failure shows a toast and stays', async () => {
  const { app, store } = await openPaywall();
  store.setResponse({ errorCode: 'failed' });

  await pressButton('Start free trial');

  expect(await screen.findByRole('alert')).toHaveTextContent('The store declined the request.');
  expect(app.getPathname()).toBe('/paywall');
});

test('a cancellation stays without a message', async () => {
  const { store } = await openPaywall();
  store.setResponse({ errorCode: 'cancelled' });

  await pressButton('Start free trial');
  await advanceTimers(500);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(getTrialButton()).toBeEnabled();
});

test('a slow purchase shows a spinner and fails at 15 s', async () => {
  const { store } = await openPaywall();
  store.setResponse({ delayMilliseconds: 60_000 });

  fireEvent.press(getTrialButton());
  await advanceTimers(14_900);
  expect(getTrialButton()).toBeBusy();
  await advanceTimers(200);

  expect(screen.getByRole('alert')).toHaveTextContent(/did not answer in time/);
  expect(getTrialButton()).toBeEnabled();
});

test('a payment that completes after the timeout still unlocks the app', async () => {
  const { store } = await openPaywall();
  store.setResponse({ delayMilliseconds: 20_000 });

  await pressButton('Start free trial');
  await advanceTimers(20_000);

  expect(await findHome()).toBeOnTheScreen();
});

test('a double tap purchases once', async () => {
  const { store } = await openPaywall();
  const purchase = jest.spyOn(store, 'purchase');

  fireEvent.press(getTrialButton());
  fireEvent.press(getTrialButton());
  await findHome();

  expect(purchase.mock.calls).toEqual([['yearly']]);
});

test('Restore leads to Home when the store account has a subscription', async () => {
  const { store } = await openPaywall();
  store.setState('active');

  await pressButton('Restore');

  expect(await findHome()).toBeOnTheScreen();
});

test('Restore says so when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText(/No active subscription was found/)).toBeOnTheScreen();
});

test('Settings is reachable, and leads back', async () => {
  const { app } = await openPaywall();

  await pressButton('Settings');
  expect(await screen.findByText('No subscription')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Subscribe'));

  expect(app.getPathname()).toBe('/paywall');
});

test('Connections leads a rider without a subscription to the plans', async () => {
  const app = launchApp(await createTestPhone({ entitlement: 'none' }), '/settings');
  await pressButton(/^Connections/);

  await pressButton('See plans');

  expect(app.getPathname()).toBe('/paywall');
});
