import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { computeDistanceM } from '@/domain/route/geodesy';
import { getPositionAtDistance } from '@/domain/route/point-at-distance';
import { generateGeometry, generateNorthAndBack } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { launchApp, pressButton } from '../support/launch-app';
import { launchAtRoute } from '../support/launch-at-route';
import { getMapSource, layOutMap } from '../support/mapbox';
import { createTestPhone, TEST_NOW } from '../support/test-phone';

const NORTH_AND_BACK = generateNorthAndBack(20_000);
/** 20 km/h at 10 m is 15 km/h at rider height. */
const SOUTH_WIND = { windMs: 20 / 3.6, windDirDeg: 180, gustMs: 30 / 3.6 };

describe('start', () => {
  test('an invalid start parameter gives the next full hour', async () => {
    await launchAtRoute(await createTestPhone(), NORTH_AND_BACK, '?start=soon');

    expect(
      await screen.findByRole('button', { name: /^Start Today 10:00, 1 h 28 min/ }),
    ).toBeOnTheScreen();
  });

  test('the previous verdict stays until that of the new start is ready', async () => {
    await launchAtRoute(await createTestPhone(), NORTH_AND_BACK);
    await pressButton(/^Start .*finish/);
    await pressButton('Tomorrow', 'radio');

    fireEvent.press(screen.getByRole('button', { name: 'Set start' }));

    expect(screen.getByRole('button', { name: /^Start Today 10:00.*finish/ })).toBeBusy();
    expect(await screen.findByRole('button', { name: /^Start Tomorrow 10:00/ })).not.toBeBusy();
  });

  test('a new start scrolls back to the score', async () => {
    await launchAtRoute(await createTestPhone(), NORTH_AND_BACK);
    await pressButton(/^Start .*finish/);
    const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

    await pressButton('Leave now');
    await screen.findByRole('button', { name: /^Start Today 09:30/ });

    expect(scrollTo).toHaveBeenCalledWith({ y: 0 });
  });

  test('a time that has passed cannot be set', async () => {
    await launchAtRoute(await createTestPhone(), NORTH_AND_BACK);
    await pressButton(/^Start .*finish/);

    await pressButton('09:00');

    expect(screen.getByRole('button', { name: 'Time has passed' })).toBeDisabled();
  });

  test('the route’s time zone is named when the phone is in another', async () => {
    await launchAtRoute(
      await createTestPhone({ region: { timeZone: 'America/New_York' } }),
      NORTH_AND_BACK,
    );

    expect(
      await screen.findByRole('button', { name: /^Start Today 10:00.*finish.*Amsterdam time$/ }),
    ).toBeOnTheScreen();
  });

  test('a start beyond the forecast can be changed to one within it', async () => {
    await launchAtRoute(
      await createTestPhone(),
      NORTH_AND_BACK,
      `?start=${Date.parse('2027-07-15')}`,
    );
    await screen.findByText('Forecast not yet available');

    await pressButton(/^Start /);
    await pressButton('Leave now');

    expect(
      await screen.findByRole('button', { name: /^Start Today 09:30.*finish/ }),
    ).toBeOnTheScreen();
  });
});

function dragChartToEnd() {
  act(() => {
    fireGestureHandler(getByGestureTestId('wind-chart-drag'), [
      { state: State.ACTIVE, x: 50 },
      { state: State.ACTIVE, x: 5000 },
    ]);
  });
}

describe('wind chart', () => {
  test('a drag reads out the weather at the finger', async () => {
    await launchAtRoute(await createTestPhone({ weather: SOUTH_WIND }), NORTH_AND_BACK);
    const chart = await screen.findByRole('slider', { name: 'Wind chart' });
    expect(chart).toHaveAccessibilityValue({
      text: 'Km 0, 10:00, 15 km/h tailwind, Gusts 30 km/h, 16°C, Dry',
    });

    dragChartToEnd();

    expect(chart).toHaveAccessibilityValue({ text: /^Km 40, .* 15 km\/h headwind/ });
  });

  test('a drag moves the map’s marker without rendering the track again', async () => {
    const geometry = generateGeometry({ distanceM: 22_240, start: { lat: 52, lon: 5 } });
    await launchAtRoute(await createTestPhone(), geometry);
    await layOutMap();
    const trackProps = getMapSource('wind-runs').props;

    dragChartToEnd();

    // 22.24 km is 0.2° of latitude.
    expect(getMapSource('cursor').props.shape.coordinates[1]).toBeCloseTo(52.2, 2);
    expect(getMapSource('wind-runs').props).toBe(trackProps);
  });

  test('a screen reader steps along the route', async () => {
    await launchAtRoute(await createTestPhone(), NORTH_AND_BACK);
    const chart = await screen.findByRole('slider', { name: 'Wind chart' });

    fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(chart).toHaveAccessibilityValue({ text: /^Km 2[.,]/ });
  });
});

describe('direction', () => {
  const LOOP = generateGeometry({ shape: 'loop', distanceM: 108_000 });

  test('a loop that is as good either way has no switch', async () => {
    await launchAtRoute(await createTestPhone(), LOOP);
    await findScore();

    expect(screen.queryByLabelText('Ride it in reverse')).toBeNull();
  });

  test('the switch reverses a loop to pass a storm’s location after it has cleared', async () => {
    // The saved direction is at km 14 in the first of four hours, and the reverse in the last.
    const stormCenter = getPositionAtDistance(LOOP.points, 14_000);
    const stormEndsAt = Date.parse('2027-06-15T11:00:00+02:00');
    const phone = await createTestPhone({
      weather: (location, time) => ({
        thunder: time < stormEndsAt && computeDistanceM(location, stormCenter) < 4000,
      }),
    });
    await launchAtRoute(phone, LOOP);
    await screen.findByText(/other way round .* miss the thunderstorms/);

    fireEvent(screen.getByLabelText('Ride it in reverse'), 'valueChange', true);

    expect(await screen.findByLabelText('Ride Score 100 out of 100, Great')).toBeOnTheScreen();
    expect(screen.getByText('This forecast is for the loop in reverse.')).toBeOnTheScreen();
  });
});

test('a side gale is marked on the map and named', async () => {
  const phone = await createTestPhone({ weather: { windMs: 40 / 3.6, windDirDeg: 270 } });
  await launchAtRoute(phone, generateGeometry({ distanceM: 20_000 }));
  await layOutMap();

  expect(getMapSource('crosswinds').props.shape.features).toHaveLength(1);
  expect(screen.getByText(/^Crosswind of up to 30 km\/h from your left/)).toBeOnTheScreen();
});

test('opening a route marks it as used', async () => {
  const phone = await createTestPhone();
  const { id } = await phone.storage.routes.addRoute({
    name: 'North road',
    geometry: NORTH_AND_BACK,
  });
  phone.clock.advanceBy(1000);

  launchApp(phone, `/route/${id}`);
  await findScore();

  expect(await phone.storage.routes.getRecord(id)).toMatchObject({ lastUsedAt: TEST_NOW + 1000 });
});

test('a route whose track cannot be read says how to get it back', async () => {
  const phone = await createTestPhone();
  const { id } = await phone.storage.routes.addRoute({
    name: 'North road',
    geometry: NORTH_AND_BACK,
  });
  await phone.fileStore.deleteAllFiles();

  launchApp(phone, `/route/${id}`);

  expect(await screen.findByText(/import its file again/)).toBeOnTheScreen();
});

test('a link to a deleted route leads to the route list', async () => {
  const app = launchApp(await createTestPhone(), '/route/deleted');

  await pressButton('See your routes');

  expect(app.getPathname()).toBe('/routes');
});
