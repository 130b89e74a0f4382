import { screen, waitFor } from '@testing-library/react-native';

import type { PlatformSource } from '@/domain/library/library-record';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { launchApp, pressButton } from './launch-app';
import { createTestPhone } from './test-phone';

/** Opens Connections, connects a platform that has `routeNames`, and waits for its first sync. */
export async function launchConnected(source: PlatformSource, routeNames: string[]) {
  const phone = await createTestPhone();
  phone.gateways[source].state.routeNames = routeNames;
  launchApp(phone, '/connections');
  await pressButton(new RegExp(`^Connect .*${PLATFORM_NAMES[source]}`));
  await screen.findByLabelText('Last sync: just now');
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return phone;
}
