import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { PlatformError } from '@/domain/connection/platform-error';
import { createRecording } from '@dev/fixtures/recording';
import { createRideSummary } from '@dev/fixtures/ride-summary';
import { generateGeometry, generateTrack } from '@dev/fixtures/tracks';

import { advanceTimers, launchApp, pressButton, restartApp } from '../support/launch-app';
import { createTestPhone, TEST_NOW, type TestPhone } from '../support/test-phone';

const LOOP = { shape: 'loop', distanceM: 20_000 } as const;
const loopRecording = createRecording(generateTrack(LOOP), {
  startAt: Date.parse('2027-05-15T08:00:00Z'),
  speedKmh: 20,
  stops: [
    { atM: 5000, durationS: 120 },
    { atM: 12_000, durationS: 780 },
  ],
});
const reversedRecording = createRecording(generateTrack(LOOP).toReversed());

async function createPhoneWithLoop() {
  const phone = await createTestPhone();
  const route = await phone.storage.routes.addRoute({
    name: 'Club loop',
    geometry: generateGeometry(LOOP),
  });
  return {
    phone,
    routeId: route.id,
    routeUrl: `/route/${route.id}`,
    pickerUrl: `/route/${route.id}/replay`,
  };
}

function addFileRide({ storage }: TestPhone, name = 'Café ride', recording = loopRecording) {
  return storage.rides.addRide({ name, routeId: null, recording });
}

/** Stores rides as a sync does: without their recordings. Returns the mocked download. */
async function addStravaRides(phone: TestPhone, recordings = [loopRecording]) {
  const summaries = recordings.map((recording, index) =>
    createRideSummary(recording, {
      name: `Strava ride ${index}`,
      expiresAt: TEST_NOW + millisecondsInDay,
      deviceName: 'Garmin Edge 540',
    }),
  );
  await phone.storage.rides.upsertSummaries('activity', summaries);
  return jest.spyOn(phone.trackDownloader, 'downloadRecording').mockResolvedValue(loopRecording);
}

async function choosePacing(name: RegExp) {
  await pressButton(/^Pacing:/);
  await pressButton(name, 'radio');
}

describe('rides from files', () => {
  test('the picker lists only matching rides, with date, duration and stops', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    await addFileRide(phone, 'The other way', reversedRecording);
    launchApp(phone, pickerUrl);

    const option = await screen.findByRole('radio', { name: /Café ride/ });

    expect(option).toHaveTextContent(
      /Sat 15 May 2027.*1 h 15 min.*2 stops, 15 min in all, the longest at km 12/,
    );
    expect(screen.queryByText('The other way')).not.toBeOnTheScreen();
  });

  test('an empty picker says what a ride needs to match', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    await addFileRide(phone, 'The other way', reversedRecording);
    launchApp(phone, pickerUrl);

    expect(await screen.findByText('None of your rides match')).toBeOnTheScreen();
    expect(screen.getByText(/at least 80% of this route, in the same direction/)).toBeOnTheScreen();
  });

  test('the chosen ride still sets the duration after a restart', async () => {
    const { phone, routeUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    launchApp(phone, routeUrl);
    await choosePacing(/Café ride/);
    await screen.findByText('Pacing: replay of 15 May 2027');

    restartApp(phone, routeUrl);

    expect(await screen.findByLabelText(/^Start Today 10:00, .*finish 11:15/)).toBeOnTheScreen();
  });

  test('choosing physics ends a replay', async () => {
    const { phone, routeId, routeUrl } = await createPhoneWithLoop();
    const ride = await addFileRide(phone);
    await phone.storage.routes.updateRoute(routeId, { pacingRideId: ride.id });
    launchApp(phone, routeUrl);

    await choosePacing(/^Physics/);

    expect(await screen.findByLabelText(/^Start Today 10:00, 44 min/)).toBeOnTheScreen();
  });

  test('a picker opened by a link leads to the verdict', async () => {
    const { phone, pickerUrl, routeUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    const app = launchApp(phone, pickerUrl);

    await pressButton(/Café ride/, 'radio');
    await screen.findByText('Pacing: replay of 15 May 2027');

    expect(app.getPathname()).toBe(routeUrl);
  });

  test('choosing a ride keeps the chosen start', async () => {
    const { phone, routeUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    launchApp(phone, `${routeUrl}?start=${Date.parse('2027-06-19T08:00:00+02:00')}`);

    await choosePacing(/Café ride/);

    expect(await screen.findByLabelText(/^Start Saturday 08:00, .*finish 09:15/)).toBeOnTheScreen();
  });

  test('a double tap on a ride goes back only one screen', async () => {
    const { phone, routeUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    const app = launchApp(phone, '/routes');
    fireEvent.press(await screen.findByText('Club loop'));
    await pressButton('Pacing: physics');
    const option = await screen.findByRole('radio', { name: /Café ride/ });

    fireEvent.press(option);
    fireEvent.press(option);
    await advanceTimers(1000);

    expect(app.getPathname()).toBe(routeUrl);
  });

  test('choosing a ride turns a reversed loop back to its saved direction', async () => {
    const { phone, routeId, routeUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    await phone.storage.routes.updateRoute(routeId, { isReversed: true });
    launchApp(phone, routeUrl);

    await choosePacing(/Café ride/);

    expect(await screen.findByLabelText(/^Start Today 10:00, .*finish 11:15/)).toBeOnTheScreen();
  });

  test('deleting the chosen ride returns the route to physics and says so', async () => {
    const { phone, routeId, routeUrl, pickerUrl } = await createPhoneWithLoop();
    const ride = await addFileRide(phone);
    await phone.storage.routes.updateRoute(routeId, { pacingRideId: ride.id });
    launchApp(phone, pickerUrl);

    await pressButton('Delete the ride of 15 May 2027');
    await pressButton('Delete ride');
    await screen.findByText('No recorded rides yet');
    restartApp(phone, routeUrl);

    expect(await screen.findByLabelText(/^Start Today 10:00, 44 min/)).toBeOnTheScreen();
    expect(screen.getByText('The ride you chose was deleted or has expired.')).toBeOnTheScreen();
  });

  test('an unreadable ride can be deleted but not chosen', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    await addFileRide(phone);
    jest.spyOn(phone.storage.rides, 'readTrack').mockRejectedValue(new Error('Corrupt file.'));
    launchApp(phone, pickerUrl);

    await screen.findByText(/This ride can’t be read/);

    expect(screen.getByRole('radio', { name: /Café ride/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: /^Delete the ride/ })).toBeEnabled();
  });
});

describe('rides from Strava', () => {
  test('only a ride whose summary line matches is downloaded', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    const download = await addStravaRides(phone, [reversedRecording, loopRecording]);
    launchApp(phone, pickerUrl);

    await screen.findByText('Strava ride 1');

    expect(download.mock.calls.map(([ride]) => ride.name)).toEqual(['Strava ride 1']);
  });

  test('a ride credits Strava and its Garmin device', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    await addStravaRides(phone);
    launchApp(phone, pickerUrl);

    expect(await screen.findByRole('link', { name: 'View on Strava' })).toBeOnTheScreen();
    expect(screen.getByText('Powered by Strava')).toBeOnTheScreen();
    expect(screen.getByText('Garmin Edge 540')).toBeOnTheScreen();
  });

  test('five rides are downloaded unasked, and older ones on request', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    const download = await addStravaRides(
      phone,
      range(7).map(() => loopRecording),
    );
    launchApp(phone, pickerUrl);
    await screen.findByText('Load older rides');
    expect(download).toHaveBeenCalledTimes(5);

    await pressButton('Load older rides');

    await waitFor(() => expect(screen.getAllByText(/^Strava ride/)).toHaveLength(7));
  });

  test('a refused download stops the others until a retry', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    const download = await addStravaRides(phone, [loopRecording, loopRecording]);
    download.mockRejectedValueOnce(new PlatformError('rate-limited', 'Status 429.'));
    launchApp(phone, pickerUrl);
    await screen.findByText(/Strava is getting too many requests/);
    expect(download).toHaveBeenCalledTimes(1);

    await pressButton('Retry');

    await waitFor(() => expect(screen.getAllByText(/^Strava ride/)).toHaveLength(2));
  });

  test('a download waits until the phone is online', async () => {
    const { phone, pickerUrl } = await createPhoneWithLoop();
    const download = await addStravaRides(phone);
    phone.networkMonitor.setIsOnline(false);
    launchApp(phone, pickerUrl);
    await screen.findByText(/Go online to load your Strava rides/);
    expect(download).not.toHaveBeenCalled();

    act(() => phone.networkMonitor.setIsOnline(true));

    expect(await screen.findByText('Strava ride 0')).toBeOnTheScreen();
  });

  test('an expired ride returns the route to physics and says so', async () => {
    const { phone, routeUrl } = await createPhoneWithLoop();
    await addStravaRides(phone);
    launchApp(phone, routeUrl);
    await choosePacing(/Strava ride 0/);
    await screen.findByText('Pacing: replay of 15 May 2027');

    phone.clock.advanceBy(millisecondsInDay);
    restartApp(phone, routeUrl);

    expect(
      await screen.findByText('The ride you chose was deleted or has expired.'),
    ).toBeOnTheScreen();
  });
});
