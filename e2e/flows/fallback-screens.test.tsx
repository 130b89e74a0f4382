import { screen } from '@testing-library/react-native';

import { launchApp, pressButton } from '../support/launch-app';
import { createTestPhone } from '../support/test-phone';

test.each([
  ['Home', {}, 'Add a route'],
  ['the paywall', { entitlement: 'none' }, 'Find your tailwind'],
] as const)(
  'an unknown link shows the not-found screen, which leads to %s',
  async (_name, options, expectedText) => {
    launchApp(await createTestPhone(options), '/no/such/screen');

    await pressButton('Back to Ridevane');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('a storage failure at launch shows the error screen, and a retry recovers', async () => {
  // React logs each error that a boundary catches.
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const phone = await createTestPhone();
  const readValues = jest
    .spyOn(phone.keyValueStore, 'readValues')
    .mockRejectedValue(new Error('I/O error.'));
  launchApp(phone);
  await screen.findByText('Something went wrong');
  logError.mockRestore();
  readValues.mockRestore();

  await pressButton('Try again');

  expect(await screen.findByText('Add a route')).toBeOnTheScreen();
});
