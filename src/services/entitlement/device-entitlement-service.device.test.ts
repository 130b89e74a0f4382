import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { deviceEntitlementService } from './device-entitlement-service';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

test('grants nothing', async () => {
  expect(await deviceEntitlementService.getEntitlement()).toMatchObject({ state: 'none' });
});

test.each(['purchase', 'restore'] as const)('%s fails and says why', async (method) => {
  await expect(deviceEntitlementService[method]('yearly')).rejects.toMatchObject({
    code: 'failed',
    message: 'Purchases are not available in this version of Ridevane.',
  });
});

test('manage opens the subscription page of the platform’s store', async () => {
  await deviceEntitlementService.manage();

  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android: 'https://play.google.com/store/account/subscriptions',
    }),
  );
});
