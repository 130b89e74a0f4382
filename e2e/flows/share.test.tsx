import { MapView } from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';

import { US_UNITS } from '@/domain/units/units';
import { generateNorthAndBack } from '@dev/fixtures/tracks';

import { advanceTimers, launchApp, pressButton } from '../support/launch-app';
import { launchAtRoute } from '../support/launch-at-route';
import { layOutMap } from '../support/mapbox';
import { createTestPhone, type TestPhone } from '../support/test-phone';

const NORTH_AND_BACK = generateNorthAndBack(20_000);

const getShareButton = () => screen.getByRole('button', { name: 'Share image' });

async function openPosterWithoutTiles(phone: TestPhone) {
  await launchAtRoute(phone, NORTH_AND_BACK, '/share');
  fireEvent(await layOutMap(), 'mapLoadingError');
}

test('Share opens the poster for the start that the verdict shows', async () => {
  const saturdayMorning = Date.parse('2027-06-19T08:30:00+02:00');
  await launchAtRoute(await createTestPhone(), NORTH_AND_BACK, `?start=${saturdayMorning}`);

  await pressButton('Share');

  expect(await screen.findByText('Sat 19 Jun, 08:30')).toBeOnTheScreen();
});

test('the poster has the score, wind, flags and weather credit, in the rider’s units', async () => {
  const weather = { windMs: 20 / 3.6, windDirDeg: 180, gustMs: 55 / 3.6 };
  await openPosterWithoutTiles(await createTestPhone({ weather, settings: { units: US_UNITS } }));

  expect(screen.getByLabelText(/^Ride Score \d+ out of 100/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Out: Tailwind, \d+ mph/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Back: Headwind, \d+ mph/)).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Gusts of 34 mph/);
  expect(screen.getByText(/Open-Meteo/)).toBeOnTheScreen();
});

test('sharing waits until the map’s credited snapshot has replaced the live map', async () => {
  jest.spyOn(MapView.prototype, 'takeSnap').mockResolvedValue('file:///map.png');
  await launchAtRoute(await createTestPhone(), NORTH_AND_BACK, '/share');
  const map = await layOutMap();

  fireEvent(map, 'didFinishLoadingStyle');
  fireEvent(map, 'mapIdle');
  const snapshot = await screen.findByLabelText(/^Map of the route/);
  expect(getShareButton()).toBeDisabled();
  fireEvent(snapshot, 'load');

  expect(getShareButton()).toBeEnabled();
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(screen.getByText('© Mapbox © OpenStreetMap')).toBeOnTheScreen();
});

test('without tiles the poster has the drawing of the route', async () => {
  await openPosterWithoutTiles(await createTestPhone());

  expect(screen.getByRole('img', { name: /^Drawing of the route/ })).toBeOnTheScreen();
  expect(getShareButton()).toBeEnabled();
});

test('a double tap opens one share sheet', async () => {
  const phone = await createTestPhone();
  await openPosterWithoutTiles(phone);

  fireEvent.press(getShareButton());
  fireEvent.press(getShareButton());
  await advanceTimers(100);

  expect(phone.imageSharer.shareCount).toBe(1);
});

test('a failure to share is shown', async () => {
  const phone = await createTestPhone();
  jest.spyOn(phone.imageSharer, 'shareView').mockRejectedValue(new Error('Capture failed.'));
  await openPosterWithoutTiles(phone);

  await pressButton('Share image');

  expect(await screen.findByText(/Couldn’t share the image/)).toBeOnTheScreen();
});

test('the poster of a platform route has a wind strip, and no map or name', async () => {
  const phone = await createTestPhone();
  const { routes } = phone.storage;
  await routes.upsertSummaries('planner', [
    {
      externalId: '1',
      externalUpdatedAt: 0,
      expiresAt: null,
      name: 'Private loop',
      distanceM: 40_000,
      ascentM: null,
      outline: '',
      createdAt: 0,
    },
  ]);
  const [route] = await routes.listRecords();
  await routes.saveTrack(String(route?.id), NORTH_AND_BACK);

  launchApp(phone, `/route/${route?.id}/share`);

  expect(await screen.findByRole('img', { name: 'Wind by distance' })).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(phone.RouteMap)).toBeNull();
  expect(screen.queryByText(/Private loop/)).toBeNull();
});
