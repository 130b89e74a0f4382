import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_MILLISECONDS } from '@/components/onboarding/step-buttons';
import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import { UK_UNITS } from '@/domain/units/units';

import { advanceTimers, launchApp, pressButton, restartApp } from '../support/launch-app';
import { createTestPhone, type TestPhoneOptions } from '../support/test-phone';

async function launchFreshInstall(options?: TestPhoneOptions) {
  const phone = await createTestPhone({
    entitlement: 'none',
    settings: { isOnboardingCompleted: false },
    ...options,
  });
  launchApp(phone);
  await screen.findByLabelText('Step 1 of 3');
  return phone;
}

async function changeStep(buttonName = 'Continue') {
  await advanceTimers(DOUBLE_TAP_MILLISECONDS);
  await pressButton(buttonName);
}

async function acceptDefaults() {
  for (let step = 1; step <= 3; step++) await changeStep();
}

test('three cards end at the paywall', async () => {
  await launchFreshInstall();

  await acceptDefaults();

  expect(await screen.findByRole('button', { name: 'Start free trial' })).toBeOnTheScreen();
});

test('a subscriber on a new phone goes straight on to Home', async () => {
  await launchFreshInstall({ entitlement: 'active' });

  await acceptDefaults();

  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
});

test('is shown once', async () => {
  const phone = await launchFreshInstall();
  await acceptDefaults();
  await screen.findByText('Find your tailwind');

  restartApp(phone);

  expect(await screen.findByText('Find your tailwind')).toBeOnTheScreen();
});

test('preselects the region’s units', async () => {
  await launchFreshInstall({ region: { units: UK_UNITS } });

  expect(screen.getByRole('radio', { name: 'mi' })).toBeChecked();
  expect(screen.getByRole('radio', { name: '°C' })).toBeChecked();
});

test('saves the profile and the feel for cold', async () => {
  const { storage } = await launchFreshInstall();

  await changeStep();
  fireEvent.changeText(screen.getByLabelText('Your weight (kg)'), '61,5');
  await pressButton('Drops', 'radio');
  await changeStep();
  await pressButton('I get cold easily', 'radio');
  await changeStep();
  await screen.findByText('Find your tailwind');

  expect(await storage.settings.readValue()).toMatchObject({
    profile: { ...DEFAULT_RIDER_PROFILE, weightKg: 61.5, position: 'drops', coldSensitivity: -2 },
  });
});

test('a typed speed follows a later change of units', async () => {
  await launchFreshInstall();
  await changeStep();
  fireEvent.changeText(screen.getByLabelText('Speed on the flat (km/h)'), '32.2');

  await changeStep('Back');
  await pressButton('mi', 'radio');
  await changeStep();

  expect(screen.getByLabelText('Speed on the flat (mph)')).toHaveDisplayValue('20');
});

test('a double tap does not skip a card', async () => {
  await launchFreshInstall();

  await changeStep();
  await pressButton('Continue');
  await advanceTimers(1000);

  expect(screen.getByLabelText('Step 2 of 3')).toBeOnTheScreen();
});
