import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';

import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import { generateGeometry } from '@dev/fixtures/tracks';

import { launchApp, pressButton, returnToForeground } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

const WEDNESDAY_14_00 = Date.parse('2027-06-16T12:00:00Z');

/** 2 mm/h costs a ride of under an hour 10 points, at every start but one. */
const getRainExceptWednesday = (_location, time) => ({
  precipMm: time === WEDNESDAY_14_00 ? 0 : 2,
});

async function launchWithRoute(phoneOptions = {}, trackOptions = {}, getUrl = (_route) => '/') {
  const phone = await createTestPhone(phoneOptions);
  const geometry = generateGeometry({ distanceM: 20_000, ...trackOptions });
  const route = await phone.storage.routes.addRoute({ name: 'North road', geometry });
  return { phone, route, app: launchApp(phone, getUrl(route)) };
}

const launchHeatmap = (phoneOptions?, trackOptions?) =>
  launchWithRoute(phoneOptions, trackOptions, (route) => `/route/${route.id}/heatmap`);

const findButton = (name) => screen.findByRole('button', { name });

describe('Home', () => {
  test('the best ride opens Route Detail at its start', async () => {
    const { app, route } = await launchWithRoute({ weather: getRainExceptWednesday });

    await pressButton('Best ride this week: North road, Tomorrow 14:00, score 100, Great');

    await screen.findByText('Why this score');
    expect(app.getPathnameWithParams()).toBe(`/route/${route.id}?start=${WEDNESDAY_14_00}`);
  });

  test('a chip opens a verdict with the same score', async () => {
    await launchWithRoute({ weather: getRainExceptWednesday });

    await pressButton('North road, Today 10:00, score 90, Great');

    await screen.findByText('Why this score');
    expect(screen.getByLabelText('Ride Score 90 out of 100, Great')).toBeOnTheScreen();
  });

  test('a past start drops out when the clock moves', async () => {
    const { phone } = await launchWithRoute();
    await findButton(/^North road, Today 10:00/);

    phone.clock.advanceBy(0.75 * millisecondsInHour);
    await returnToForeground();

    expect(await findButton(/^North road, Today 11:00/)).toBeOnTheScreen();
  });

  test('pulling down fetches a new forecast', async () => {
    const { phone } = await launchWithRoute();
    await findButton(/^North road, Today 10:00, score 100/);

    phone.forecastClient.setWeather({ precipMm: 2 });
    act(() => screen.getByTestId('home-list').props.refreshControl.props.onRefresh());

    expect(await findButton(/^North road, Today 10:00, score 90/)).toBeOnTheScreen();
  });

  test('a new forecast moves the best ride', async () => {
    const { phone } = await launchWithRoute();
    await findButton(/^Best ride this week: North road, Today 10:00/);

    phone.forecastClient.setWeather(getRainExceptWednesday);
    phone.clock.advanceBy(2 * millisecondsInHour);
    await returnToForeground();

    expect(await findButton(/^Best ride this week: North road, Tomorrow 14:00/)).toBeOnTheScreen();
  });

  test('the best ride never keeps the score of the other direction', async () => {
    // 5 m/s at 10 m is 13.7 km/h at rider height, which removes 21 points as a headwind.
    const { phone, route } = await launchWithRoute({ weather: { windMs: 5, windDirDeg: 180 } });
    await findButton(/^Best ride this week: .*score 100/);

    await act(() =>
      phone.storage.routes.updateRoute(route.id, { name: 'South road', isReversed: true }),
    );

    expect(await findButton(/^Best ride this week: South road/)).toHaveAccessibleName(/score 79/);
  });

  test('a change of profile scores the chips again', async () => {
    const { phone } = await launchWithRoute({ weather: { precipMm: 2 } });
    await findButton(/^North road, Today 10:00, score 90/);

    // 20 km now takes 2 h, which is 4 mm of rain and 20 points.
    const profile = { ...DEFAULT_RIDER_PROFILE, flatSpeedKmh: 10 };
    await act(() => phone.storage.settings.updateValue((settings) => ({ ...settings, profile })));

    expect(await findButton(/^North road, Today 10:00, score 80/)).toBeOnTheScreen();
  });

  test('the chips move on to a new day while offline', async () => {
    const { phone } = await launchWithRoute();
    await findButton(/^North road, Thursday 06:00/);
    act(() => phone.networkMonitor.setIsOnline(false));

    phone.clock.advanceBy(24 * millisecondsInHour);
    await returnToForeground();

    expect(await findButton(/^North road, Friday 06:00/)).toBeOnTheScreen();
  });

  test('a route with a damaged track does not affect the others', async () => {
    const phone = await createTestPhone();
    const geometry = generateGeometry({ distanceM: 20_000 });
    await phone.storage.routes.addRoute({ name: 'Damaged', geometry });
    phone.fileStore.entries.clear();
    await phone.storage.routes.addRoute({ name: 'North road', geometry });
    launchApp(phone);

    await findButton(/^Best ride this week: North road/);

    expect(await screen.findByText('This route can’t be read')).toBeOnTheScreen();
    expect(screen.queryByText('Couldn’t update')).toBeNull();
  });

  test('the card says so when every start is flagged', async () => {
    await launchWithRoute({ weather: { thunder: true } });

    expect(await screen.findByText(/Every start has a safety warning/)).toBeOnTheScreen();
  });

  test('the best ride stays inside the riding hours', async () => {
    const evening = { fromMinute: 18 * 60, toMinute: 20 * 60 };
    await launchWithRoute({
      weather: getRainExceptWednesday,
      settings: { ridingHours: { weekdays: evening, weekends: evening } },
    });

    expect(await findButton(/^Best ride this week: North road, Today 18:00/)).toBeOnTheScreen();
  });

  test('a route in another time zone is offered in that zone', async () => {
    await launchWithRoute({}, { start: { lat: 35.7, lon: 139.5 } });

    expect(await findButton(/^North road, Today 17:00/)).toBeOnTheScreen();
    expect(screen.getByText('20 km · File · Tokyo time')).toBeOnTheScreen();
  });

  test('the header button opens Import', async () => {
    const { app } = await launchWithRoute();
    await findButton(/^Best ride this week/);

    await pressButton('Add a route');

    expect(app.getPathname()).toBe('/import');
  });

  test('unreadable settings are reported until the rider dismisses the message', async () => {
    const phone = await createTestPhone();
    phone.keyValueStore.entries.set('unreadable-settings', '{');
    launchApp(phone);
    await screen.findByText('Couldn’t read your settings');

    await pressButton('Dismiss');

    await waitFor(() =>
      expect(screen.queryByText('Couldn’t read your settings')).not.toBeOnTheScreen(),
    );
  });

  test('with over 50 routes the card says which it chose from', async () => {
    const phone = await createTestPhone();
    const geometry = generateGeometry({ distanceM: 500 });
    for (const index of range(51))
      await phone.storage.routes.addRoute({ name: `Route ${index}`, geometry });
    phone.networkMonitor.setIsOnline(false);
    launchApp(phone);

    expect(
      await screen.findByText('Chosen from the 50 most recently used of your 51 routes.'),
    ).toBeOnTheScreen();
  });
});

describe('the heatmap', () => {
  test('scores 7 days of 17 starts, less the 5 that are past', async () => {
    await launchHeatmap();

    await waitFor(() =>
      expect(screen.getAllByLabelText(/\d\d:00, score/)).toHaveLength(7 * 17 - 5),
    );
  });

  test('disables a past start', async () => {
    await launchHeatmap();

    expect(await screen.findByLabelText('Today 09:00, past')).toBeDisabled();
  });

  test('marks the best start', async () => {
    await launchHeatmap({ weather: getRainExceptWednesday });

    expect(
      await screen.findByLabelText('Tomorrow 14:00, score 100, Great, best start'),
    ).toBeOnTheScreen();
  });

  test('marks a safety flag', async () => {
    await launchHeatmap({ weather: { thunder: true } });

    expect(
      await screen.findByLabelText('Friday 12:00, score 100, Thunderstorms'),
    ).toBeOnTheScreen();
  });

  test('explains the mark of a capped deduction in its legend', async () => {
    await launchHeatmap({ weather: { tempC: 42, apparentC: 42 } });

    expect(await screen.findByText('Very hot')).toBeOnTheScreen();
    expect(screen.queryByText('Freezing')).not.toBeOnTheScreen();
  });

  test('dims a start that reaches a stop after its departure time', async () => {
    const { phone, route } = await launchHeatmap();
    const departure = { kind: 'clock-time', minuteOfDay: 17.5 * 60 } as const;
    const plannedStops = [{ id: 'work', location: { kind: 'turn' } as const, departure }];

    await act(() => phone.storage.routes.updateRoute(route.id, { plannedStops }));

    expect(
      await screen.findByLabelText(/^Friday 18:00, .*too late for your stop/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday 17:00, score 100, Great')).toBeOnTheScreen();
  });

  test('marks darkness', async () => {
    await launchHeatmap({ now: Date.parse('2027-12-14T08:30:00Z') });

    expect(await screen.findByLabelText(/^Friday 20:00, .*in the dark/)).toBeOnTheScreen();
  });

  test('dims a start that finishes after the riding hours', async () => {
    await launchHeatmap({
      settings: {
        ridingHours: { weekdays: { fromMinute: 18 * 60, toMinute: 19.5 * 60 }, weekends: null },
      },
    });

    expect(
      await screen.findByLabelText(/^Friday 19:00, .*outside your riding hours/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Friday 18:00, score 100, Great')).toBeOnTheScreen();
  });
});
