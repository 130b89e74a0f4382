/* global jest */
require('react-native-gesture-handler/jestSetup');
require('@rnmapbox/maps/setup-jest');

// Both native modules define this event, but the library's mock omits it.
require('react-native').NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'MapLoadingError';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@expo/ui/community/segmented-control', () => require('./segmented-control.mock'));

// @exodus/bytes detects Node and then expects Node's TextDecoder, which jest-expo replaces.
Object.defineProperty(globalThis, 'TextDecoder', { value: require('node:util').TextDecoder });
