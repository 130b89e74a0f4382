import '../global.css';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { ServicesContext } from '@/hooks/use-services';
import { registerPurgeTask } from '@/services/background/purge-task';
import type { Services } from '@/services/services';

// eslint-disable-next-line unicorn/prefer-module -- Metro has no ES module form of `require.context`.
const routeModules = require.context('../app');

/** An entry point calls this at module scope: a background launch mounts no component. */
export function registerApp(services: Services) {
  void preventAutoHideAsync();
  registerPurgeTask(services.storage);
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeModules} />
      </ServicesContext>
    );
  });
}
