import { expect, test } from 'vitest';

import { parseStackOptions } from './stack-options';

test('defaults to the changeable weather and the existing install', () => {
  expect(parseStackOptions([])).toEqual({
    weather: 'changeable',
    entitlement: null,
    isFreshInstall: false,
  });
});

test('reads every flag', () => {
  expect(parseStackOptions(['--weather', 'live', '--entitlement', 'expired', '--fresh'])).toEqual({
    weather: 'live',
    entitlement: 'expired',
    isFreshInstall: true,
  });
});

test('lists the scenarios when one is unknown', () => {
  expect(() => parseStackOptions(['--weather', 'fog'])).toThrow('Use one of: changeable, calm');
});

test('prints the usage for an unknown flag', () => {
  expect(() => parseStackOptions(['--wind'])).toThrow('Usage: npm run dev');
});
