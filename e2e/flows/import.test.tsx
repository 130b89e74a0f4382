import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { recordRide } from '@dev/fixtures/recording';
import { writeFit, writeGpx } from '@dev/fixtures/route-files';
import { generateGeometry, generateTrack, type TrackOptions } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { launchApp, pressButton } from '../support/launch-app';
import { createTestPhone, type TestPhone } from '../support/test-phone';

const LOOP = { shape: 'loop', distanceM: 12_000 } as const;
const recordedBytes = writeFit(recordRide(generateTrack(LOOP), { intervalS: 5 }));
const writePlannedRoute = (options?: TrackOptions) =>
  writeGpx(generateTrack({ distanceM: 12_000, ...options }), { name: 'Dunes' });

let phone: TestPhone;
beforeEach(async () => {
  phone = await createTestPhone();
});

const shareFile = () =>
  phone.routeFileSource.shareFile({ fileName: 'dunes.gpx', bytes: writePlannedRoute() });

async function chooseFile(bytes = writePlannedRoute()) {
  phone.routeFileSource.setPickedFile({ fileName: 'Morning_Ride.fit', bytes });
  launchApp(phone, '/import');
  await pressButton('Choose file');
  await screen.findByText('Distance');
}

describe('a planned route', () => {
  test('is saved under the name that the rider types, without a ride', async () => {
    await chooseFile();

    fireEvent.changeText(screen.getByDisplayValue('Dunes'), ' To the sea ');
    await pressButton('Save route');
    await findScore();

    expect(await phone.storage.routes.listRecords()).toMatchObject([
      { name: 'To the sea', loop: 'oneway' },
    ]);
    expect(await phone.storage.rides.listRecords()).toEqual([]);
  });

  test('shows and saves the doubled distance as an out-and-back', async () => {
    await chooseFile();

    await pressButton('Out-and-back', 'radio');
    expect(screen.getByLabelText('Distance: 24 km')).toBeOnTheScreen();
    await pressButton('Save route');
    await findScore();

    expect(await phone.storage.routes.listRecords()).toMatchObject([
      { distanceM: 24_000, loop: 'outback' },
    ]);
  });

  test('cannot be doubled when it is closed', async () => {
    await chooseFile(writePlannedRoute(LOOP));

    expect(screen.getByLabelText('Shape: Loop')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).toBeNull();
  });

  test('cannot be doubled past the distance limit', async () => {
    await chooseFile(writePlannedRoute({ distanceM: 1_200_000, spacingM: 100_000 }));

    await pressButton('Out-and-back', 'radio');

    expect(screen.getByText(/up to 2,000 km/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save route' })).toBeDisabled();
  });

  test('needs a name', async () => {
    await chooseFile();

    fireEvent.changeText(screen.getByDisplayValue('Dunes'), ' ');
    await pressButton('Save route');

    expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
  });

  test('asks before a typed name is discarded', async () => {
    await chooseFile();

    fireEvent.changeText(screen.getByDisplayValue('Dunes'), 'To the sea');
    await act(async () => router.back());

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('warns that a truncated file may be short', async () => {
    await chooseFile(writePlannedRoute().subarray(0, 5000));

    expect(screen.getByText(/end of this file is missing/)).toBeOnTheScreen();
  });

  test('is saved once after a double tap', async () => {
    await chooseFile();

    const button = screen.getByRole('button', { name: 'Save route' });
    fireEvent.press(button);
    fireEvent.press(button);
    await findScore();

    expect(await phone.storage.routes.listRecords()).toHaveLength(1);
  });

  test('can be saved again after a failed save', async () => {
    await chooseFile();
    jest.spyOn(phone.fileStore, 'writeFile').mockRejectedValueOnce(new Error('disk full'));

    await pressButton('Save route');
    await screen.findByText('Couldn’t save');
    await pressButton('Save route');
    await findScore();

    expect(await phone.storage.routes.listRecords()).toHaveLength(1);
  });
});

describe('a recording', () => {
  test('saves a route and a ride, also offline', async () => {
    phone.networkMonitor.setIsOnline(false);
    await chooseFile(recordedBytes);

    await pressButton('Save route and ride');
    await screen.findByText('Route and ride saved');

    expect(await phone.storage.routes.listRecords()).toMatchObject([{ name: 'Morning Ride' }]);
    expect(await phone.storage.rides.listRecords()).toHaveLength(1);
  });

  test('leads on to the replay picker, which lists the ride', async () => {
    await chooseFile(recordedBytes);

    await pressButton('Save route and ride');
    await pressButton(/^Replay this ride/);

    expect(await screen.findByRole('radio', { name: /Morning Ride/ })).toBeOnTheScreen();
  });

  test('leads on to "Learn from my rides"', async () => {
    await chooseFile(recordedBytes);

    await pressButton('Save route and ride');
    await pressButton(/^Learn from my rides/);

    expect(screen).toHavePathname('/learn-pace');
  });

  test.each([
    { buttons: ['Add only the ride'], expectedRouteCount: 1 },
    { buttons: ['Save as a new route', 'Save route and ride'], expectedRouteCount: 2 },
  ])('of a saved route offers $buttons.0', async ({ buttons, expectedRouteCount }) => {
    await phone.storage.routes.addRoute({ name: 'Dunes', geometry: generateGeometry(LOOP) });
    await chooseFile(recordedBytes);

    for (const name of [...buttons, 'See the forecast']) await pressButton(name);
    await findScore();

    expect(await phone.storage.routes.listRecords()).toHaveLength(expectedRouteCount);
    expect(await phone.storage.rides.listRecords()).toHaveLength(1);
  });
});

describe('a file from another app', () => {
  test('opens in Import on a cold start', async () => {
    shareFile();
    launchApp(phone);

    expect(await screen.findByDisplayValue('Dunes')).toBeOnTheScreen();
  });

  test('opens in Import on a warm start', async () => {
    launchApp(phone);
    await screen.findByText('Add a route');

    await act(async () => shareFile());

    expect(await screen.findByDisplayValue('Dunes')).toBeOnTheScreen();
  });

  test('replaces the file on an open Import screen', async () => {
    await chooseFile(recordedBytes);

    await act(async () => shareFile());
    await screen.findByDisplayValue('Dunes');
    await act(async () => router.back());

    expect(await screen.findByText('Add a route')).toBeOnTheScreen();
  });

  test('waits behind the Paywall, and opens after a purchase', async () => {
    phone = await createTestPhone({ entitlement: 'none' });
    shareFile();
    launchApp(phone);

    await pressButton(/^Start .*trial/);

    expect(await screen.findByDisplayValue('Dunes')).toBeOnTheScreen();
  });
});
