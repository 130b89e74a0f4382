import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from './network-monitor';

/** Online means that the app's own server answers. NetInfo's default check asks a third party. */
export function createDeviceNetworkMonitor(serverUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: 'HEAD',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both values are null until the first check ends, which counts as online.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
