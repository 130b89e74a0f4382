import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import { US_UNITS } from '@/domain/units/units';

import { advanceTimers, launchApp, pressButton } from '../support/launch-app';
import { createTestPhone, failRecordWrites, type TestPhoneOptions } from '../support/test-phone';

const findSettings = () => screen.findByRole('button', { name: 'Delete all data' });

async function openSettingsRow(name: RegExp, options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  launchApp(phone, '/settings');
  await pressButton(name);
  return phone;
}

async function typeWeight(text: string) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(/^Your weight/), text));
}

async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', value);
  await advanceTimers(100);
}

describe('the rider profile', () => {
  test('shows a saved change in Settings', async () => {
    await openSettingsRow(/Rider profile/);

    await typeWeight('68,5');
    await pressButton('Save');

    expect(await screen.findByText('68.5 kg, 27 km/h on the flat')).toBeOnTheScreen();
  });

  test('keeps its stored values when it is saved unchanged in miles', async () => {
    const { storage } = await openSettingsRow(/Rider profile/, { settings: { units: US_UNITS } });
    expect(screen.getByLabelText('Speed on the flat (mph)')).toHaveDisplayValue('16.8');

    await pressButton('Save');
    await findSettings();

    expect(await storage.settings.readValue()).toMatchObject({ profile: DEFAULT_RIDER_PROFILE });
  });

  test('names the valid range of a refused value', async () => {
    await openSettingsRow(/Rider profile/);

    await typeWeight('750');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter 30 to 200 kg.');
  });

  test('keeps the typed text when the save fails', async () => {
    failRecordWrites(await openSettingsRow(/Rider profile/));

    await typeWeight('68');
    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getByLabelText(/^Your weight/)).toHaveDisplayValue('68');
  });

  test('asks before it drops typed text', async () => {
    await openSettingsRow(/Rider profile/);
    await typeWeight('68');

    act(() => router.back());
    await pressButton('Keep editing');

    expect(screen.getByLabelText(/^Your weight/)).toHaveDisplayValue('68');
  });

  test('saves nothing when the rider discards the changes', async () => {
    await openSettingsRow(/Rider profile/);
    await typeWeight('68');

    act(() => router.back());
    await pressButton('Discard changes');

    expect(await screen.findByText('75 kg, 27 km/h on the flat')).toBeOnTheScreen();
  });

  test('cannot be edited offline', async () => {
    const { networkMonitor } = await openSettingsRow(/Rider profile/);

    await act(async () => networkMonitor.setIsOnline(false));

    expect(screen.getByLabelText(/^Your weight/)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('riding hours', () => {
  test('are saved separately for weekdays and weekends', async () => {
    const { storage } = await openSettingsRow(/Riding hours/);

    await setSwitch('Set weekend hours', true);
    await pressButton('Morning');
    await pressButton('Increase Home by');
    await screen.findByText('12:30');

    expect(await storage.settings.readValue()).toMatchObject({
      ridingHours: { weekdays: null, weekends: { fromMinute: 6 * 60, toMinute: 12.5 * 60 } },
    });
  });

  test('cannot be shorter than an hour', async () => {
    const ridingHours = { weekdays: { fromMinute: 17 * 60, toMinute: 18 * 60 }, weekends: null };
    await openSettingsRow(/Riding hours/, { settings: { ridingHours } });

    expect(screen.getByRole('button', { name: 'Increase Leave from' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Decrease Home by' })).toBeDisabled();
  });

  test('revert with a message when the save fails', async () => {
    failRecordWrites(await openSettingsRow(/Riding hours/));

    await setSwitch('Set weekday hours', true);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save/);
    expect(screen.getAllByText('Free at any time')).toHaveLength(2);
  });
});

test('automatic units return to the region’s', async () => {
  launchApp(await createTestPhone({ settings: { units: US_UNITS } }), '/settings');

  await setSwitch('Use my region’s units', true);

  expect(screen.getByText('75 kg, 27 km/h on the flat')).toBeOnTheScreen();
});

test('Manage subscription opens the store', async () => {
  const phone = await createTestPhone();
  const manage = jest.spyOn(phone.entitlementService, 'manage');
  launchApp(phone, '/settings');

  await pressButton(/Manage subscription/);

  expect(manage).toHaveBeenCalledTimes(1);
});

test('the attribution credits the weather, links its licence and says that it is modified', async () => {
  await openSettingsRow(/Data attribution/);

  expect(screen.getByRole('button', { name: 'Weather data by Open-Meteo.com' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Licence: CC BY 4.0' })).toBeOnTheScreen();
  expect(screen.getByText(/Ridevane modifies them/)).toBeOnTheScreen();
});
