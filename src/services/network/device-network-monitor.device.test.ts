import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules } from 'react-native';

import { createDeviceNetworkMonitor } from './device-network-monitor';

// Only the native module is mocked, so NetInfo's own reachability check runs.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
});

const fetchMock = jest.fn<typeof fetch>();

async function startMonitor() {
  const listener = jest.fn();
  createDeviceNetworkMonitor('https://server.test').subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset().mockResolvedValue({ ok: true } as Response);
});

afterEach(() => {
  jest.clearAllTimers();
});

test('checks reachability against the server’s health endpoint only', async () => {
  await startMonitor();

  expect(new Set(fetchMock.mock.calls.map(([url]) => url))).toEqual(
    new Set(['https://server.test/health']),
  );
});

test('is online while the first check is pending', async () => {
  fetchMock.mockReturnValue(Promise.withResolvers<Response>().promise);

  expect(await startMonitor()).toHaveBeenLastCalledWith(true);
});

test('is offline when the phone is connected but the server is unreachable', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));

  expect(await startMonitor()).toHaveBeenLastCalledWith(false);
});

test('follows the phone into and out of airplane mode', async () => {
  const listener = await startMonitor();

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });
  await jest.advanceTimersByTimeAsync(0);
  expect(listener).toHaveBeenLastCalledWith(true);
});
