import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { generateGeometry } from '@dev/fixtures/tracks';

import { findScore } from '../support/find-score';
import { advanceTimers, launchApp, pressButton, returnToForeground } from '../support/launch-app';
import { launchAtRoute } from '../support/launch-at-route';
import { SCREEN_PATHS } from '../support/screen-paths';
import { createTestPhone, type TestPhone } from '../support/test-phone';

const FREE_PATHS = new Set([
  '/paywall',
  '/settings',
  '/profile',
  '/riding-hours',
  '/connections',
  '/privacy',
  '/attribution',
]);
const LOCKED_PATHS = SCREEN_PATHS.filter((path) => !FREE_PATHS.has(path));
const GEOMETRY = generateGeometry({ distanceM: 1000 });

const buildUrl = (path: string) => path.replace('[id]', 'route-id');

async function getLandingPath(phone: TestPhone, path: string) {
  const app = launchApp(phone, buildUrl(path));
  await advanceTimers(500);
  expect(screen.queryByText('Something went wrong')).not.toBeOnTheScreen();
  return app.getPathname();
}

async function openVerdict() {
  const phone = await createTestPhone();
  const { app } = await launchAtRoute(phone, GEOMETRY);
  await findScore();
  return { phone, app };
}

describe.each(['trial', 'active', 'grace'] as const)('with the entitlement %s', (entitlement) => {
  test.each(
    SCREEN_PATHS.map((path) => [path, ['/paywall', '/onboarding'].includes(path) ? '/' : path]),
  )('a link to %s opens %s', async (path, expected) => {
    expect(await getLandingPath(await createTestPhone({ entitlement }), path)).toBe(
      buildUrl(expected),
    );
  });
});

describe.each(['none', 'expired'] as const)('with the entitlement %s', (entitlement) => {
  test.each(SCREEN_PATHS.map((path) => [path, FREE_PATHS.has(path) ? path : '/paywall']))(
    'a link to %s opens %s',
    async (path, expected) => {
      expect(await getLandingPath(await createTestPhone({ entitlement }), path)).toBe(expected);
    },
  );

  test('no link that arrives while the app is open leaves the paywall', async () => {
    const app = launchApp(await createTestPhone({ entitlement }));
    await screen.findByText('Find your tailwind');

    for (const path of LOCKED_PATHS) {
      await act(async () => router.navigate(buildUrl(path)));
      expect(app.getPathname()).toBe('/paywall');
    }
  });
});

test.each([...SCREEN_PATHS, '/no/such/screen'])(
  'on a fresh install a link to %s opens onboarding',
  async (path) => {
    const phone = await createTestPhone({ settings: { isOnboardingCompleted: false } });

    expect(await getLandingPath(phone, path)).toBe('/onboarding');
  },
);

describe('on return to the foreground', () => {
  test('an expiry replaces the open route with the paywall', async () => {
    const { phone, app } = await openVerdict();

    phone.entitlementService.setState('expired');
    await returnToForeground();

    expect(await screen.findByText('Your subscription has ended')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/paywall');
    expect(router.canGoBack()).toBe(false);
  });

  test('a renewal brings the stored routes back', async () => {
    const { phone } = await openVerdict();
    phone.entitlementService.setState('expired');
    await returnToForeground();
    await screen.findByText('Your subscription has ended');

    phone.entitlementService.setState('active');
    await returnToForeground();

    expect(await screen.findAllByText('Test route')).not.toHaveLength(0);
  });

  test('a failed check does not lock a subscriber out', async () => {
    const { phone } = await openVerdict();
    const getEntitlement = jest
      .spyOn(phone.entitlementService, 'getEntitlement')
      .mockRejectedValue(new Error('The store is unreachable.'));

    await returnToForeground();
    await advanceTimers(500);

    expect(getEntitlement).toHaveBeenCalled();
    expect(screen.getByLabelText(/^Ride Score/)).toBeOnTheScreen();
  });
});

test('a failed check at launch locks the app until a retry succeeds', async () => {
  const phone = await createTestPhone({ entitlement: 'active' });
  const getEntitlement = jest
    .spyOn(phone.entitlementService, 'getEntitlement')
    .mockRejectedValue(new Error('The store is unreachable.'));
  launchApp(phone);
  await screen.findByText('Couldn’t check your subscription.');

  getEntitlement.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
});
