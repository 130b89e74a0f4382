import { expect, test } from 'vitest';

import { decodeOutline, encodeOutline } from './outline';

// The example from Google's description of the encoded polyline format.
const ENCODED = '_p~iF~ps|U_ulLnnqC_mqNvxq`@';
const POSITIONS = [
  { lat: 38.5, lon: -120.2 },
  { lat: 40.7, lon: -120.95 },
  { lat: 43.252, lon: -126.453 },
];

test('encodes positions as a polyline', () => {
  expect(encodeOutline(POSITIONS)).toBe(ENCODED);
});

test('decodes a polyline to positions', () => {
  expect(decodeOutline(ENCODED)).toEqual(POSITIONS);
});
