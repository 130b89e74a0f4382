import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { sortBy } from 'es-toolkit';

import { US_UNITS } from '@/domain/units/units';
import { createRouteSummary } from '@dev/fixtures/route-summary';
import { generateGeometry } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import {
  advanceTimers,
  launchApp,
  pressButton,
  restartApp,
  returnToForeground,
} from '../support/launch-app';
import {
  createTestPhone,
  failRecordWrites,
  type TestPhone,
  type TestPhoneOptions,
} from '../support/test-phone';

const ALL_NAMES = ['North road', 'Côte du Sud', 'Club loop'];
const UNDO_PERIOD_MILLISECONDS = 6000;

/** 10 km north and 20 km south from files, and 50 km from a platform without its track. */
async function launchRoutes(options?: TestPhoneOptions) {
  const phone = await createTestPhone(options);
  const { routes } = phone.storage;
  await routes.addRoute({ name: 'North road', geometry: generateGeometry({ distanceM: 10_000 }) });
  await routes.addRoute({
    name: 'Côte du Sud',
    geometry: generateGeometry({ distanceM: 20_000, bearingDeg: 180 }),
  });
  await routes.upsertSummaries('planner', [createRouteSummary({ name: 'Club loop' })]);
  launchApp(phone, '/routes');
  await screen.findByText('3 routes');
  return phone;
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex({ props, parent }: ReturnType<typeof screen.getByText>): number {
  return props.index ?? getCellIndex(parent);
}

function expectListedNames(expectedNames: string[]) {
  return waitFor(() => {
    const buttons = sortBy(screen.queryAllByLabelText(/^Options for /), [getCellIndex]);
    const labels = buttons.map(({ props }) => props.accessibilityLabel);
    expect(labels).toEqual(expectedNames.map((name) => `Options for ${name}`));
  });
}

async function listStoredNames({ storage }: TestPhone) {
  const routes = await storage.routes.listRecords();
  return routes.map(({ name }) => name);
}

function runAccessibilityAction(routeName: string, actionName: string) {
  fireEvent(screen.getByText(routeName), 'accessibilityAction', { nativeEvent: { actionName } });
}

async function renameRoute(routeName: string, newName: string) {
  await pressButton(`Options for ${routeName}`);
  await pressButton('Rename');
  fireEvent.changeText(screen.getByLabelText('Route name'), newName);
  await pressButton('Save');
}

describe('finding a route', () => {
  test('search ignores case and accents', async () => {
    await launchRoutes();

    await userEvent.type(screen.getByLabelText('Search routes'), 'COTE');

    await expectListedNames(['Côte du Sud']);
  });

  test('a search without a match leads back to all routes', async () => {
    await launchRoutes();
    fireEvent.changeText(screen.getByLabelText('Search routes'), 'Ventoux');

    await pressButton('Show all routes');

    await expectListedNames(ALL_NAMES);
  });

  test('the source filter keeps the routes of that source', async () => {
    await launchRoutes();

    await pressButton('Filter');
    await pressButton('Ride with GPS');
    await pressButton('Show routes');

    await expectListedNames(['Club loop']);
  });

  test('the distance filter is in the rider’s units', async () => {
    await launchRoutes({ settings: { units: US_UNITS } });

    await pressButton('Filter');
    fireEvent.changeText(screen.getByLabelText('Shortest'), '10');
    fireEvent.changeText(screen.getByLabelText('Longest'), '15');
    await pressButton('Show routes');

    await expectListedNames(['Côte du Sud']);
  });

  test('ranking by a start puts the route with a tailwind first', async () => {
    await launchRoutes({ weather: { windMs: 5, windDirDeg: 0 } });

    await pressButton('Rank by start');
    await pressButton('Saturday', 'radio');
    await pressButton('Set start');

    expect(
      await screen.findByLabelText(/^Côte du Sud, Saturday 10:00, score 100/),
    ).toBeOnTheScreen();
    await expectListedNames(['Côte du Sud', 'North road', 'Club loop']);
  });
});

async function launchRanking() {
  const phone = await launchRoutes();
  await pressButton('Rank by start');
  await pressButton('Leave now');
  await screen.findByText('2 of 3 routes ranked, best first');
  return phone;
}

describe('a ranking for "Leave now"', () => {
  test('shows the finish time of each route', async () => {
    await launchRanking();

    // 10 km and 20 km at 27 km/h from 09:30.
    expect(screen.getByText('Finish 09:52')).toBeOnTheScreen();
    expect(screen.getByText('Finish 10:14')).toBeOnTheScreen();
  });

  test.each([
    ['remains after 5 minutes', 5 * millisecondsInMinute, '2 of 3 routes ranked, best first'],
    ['is cleared after 2 hours', 2 * millisecondsInHour, '3 routes'],
  ])('%s', async (_title, elapsedMilliseconds, expectedText) => {
    const phone = await launchRanking();

    phone.clock.advanceBy(elapsedMilliseconds);
    await returnToForeground();
    await advanceTimers(1000);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('deleting a route', () => {
  test('the swipe button hides it at once and deletes it after the undo period', async () => {
    const phone = await launchRoutes();

    fireEvent.press(screen.getAllByText('Delete', { includeHiddenElements: true })[0]);
    await expectListedNames(['Côte du Sud', 'Club loop']);
    await advanceTimers(UNDO_PERIOD_MILLISECONDS);

    expect(await listStoredNames(phone)).toEqual(['Côte du Sud', 'Club loop']);
  });

  test('the toast shortens a long name', async () => {
    await launchRoutes();
    const longName = 'a'.repeat(100);
    await renameRoute('North road', longName);
    await screen.findByLabelText(`Options for ${longName}`);

    runAccessibilityAction(longName, 'delete');

    expect(await screen.findByText(/^Deleted “a{35}…”$/)).toBeOnTheScreen();
  });

  test('Undo keeps it, also after a double tap', async () => {
    const phone = await launchRoutes();
    runAccessibilityAction('North road', 'delete');
    runAccessibilityAction('North road', 'delete');

    await pressButton('Undo');
    await advanceTimers(UNDO_PERIOD_MILLISECONDS);

    await expectListedNames(ALL_NAMES);
    expect(await listStoredNames(phone)).toEqual(ALL_NAMES);
  });

  test('a failure is reported and the route returns', async () => {
    const phone = await launchRoutes();
    jest.spyOn(phone.keyValueStore, 'deleteKeys').mockRejectedValue(new Error('I/O error.'));

    runAccessibilityAction('North road', 'delete');
    await advanceTimers(UNDO_PERIOD_MILLISECONDS);

    expect(await screen.findByText(/^Couldn’t delete “North road”/)).toBeOnTheScreen();
    await expectListedNames(ALL_NAMES);
  });
});

describe('renaming a route', () => {
  test('the list shows the trimmed name', async () => {
    await launchRoutes();

    await renameRoute('North road', ' Dyke dash ');

    await expectListedNames(['Dyke dash', 'Côte du Sud', 'Club loop']);
  });

  test('a blank name is refused', async () => {
    const phone = await launchRoutes();

    await renameRoute('North road', '  ');

    expect(await screen.findByText('Enter a name of 1 to 100 characters.')).toBeOnTheScreen();
    expect(await listStoredNames(phone)).toEqual(ALL_NAMES);
  });

  test('closing the sheet asks before it discards a typed name', async () => {
    const phone = await launchRoutes();
    runAccessibilityAction('North road', 'rename');
    fireEvent.changeText(screen.getByLabelText('Route name'), 'Dyke dash');

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Route name')).toBeNull();
    expect(await listStoredNames(phone)).toEqual(ALL_NAMES);
  });

  test('a failed save is reported and keeps the typed name', async () => {
    const phone = await launchRoutes();
    failRecordWrites(phone);

    await renameRoute('North road', 'Dyke dash');

    expect(await screen.findByText(/^Couldn’t save the name/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Route name')).toHaveDisplayValue('Dyke dash');
  });
});

test('renaming and deleting are disabled offline', async () => {
  const phone = await launchRoutes();
  act(() => phone.networkMonitor.setIsOnline(false));

  await pressButton('Options for North road');

  expect(screen.getByRole('button', { name: 'Rename' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
});

test('an unreadable record is reported beside the other routes until it is removed', async () => {
  const phone = await launchRoutes();
  phone.keyValueStore.entries.set('route:corrupt', '{');
  restartApp(phone, '/routes');
  await screen.findByText('A saved route or ride can’t be read');

  await pressButton('Remove');
  await pressButton('Remove damaged data');

  await waitFor(() => expect(screen.queryByText(/can’t be read/)).toBeNull());
  await expectListedNames(ALL_NAMES);
});

test('a platform route without a track is downloaded when it is opened', async () => {
  const phone = await launchRoutes();
  const geometry = generateGeometry({ distanceM: 10_000 });
  jest.spyOn(phone.trackDownloader, 'downloadRouteGeometry').mockResolvedValue(geometry);

  await pressButton(/Open for forecast/);

  expect(await findScore(100)).toBeOnTheScreen();
});
