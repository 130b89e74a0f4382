import { expect, test } from 'vitest';

import { suggestRouteName } from './suggest-route-name';

test('prefers the name in the file', () => {
  expect(suggestRouteName({ name: 'Dunes', fileName: 'export.gpx' })).toBe('Dunes');
});

test('falls back to the file name, without extensions or underscores', () => {
  expect(suggestRouteName({ name: null, fileName: 'Morning_Ride.FIT.gz' })).toBe('Morning Ride');
});

test('skips timestamps and identifiers', () => {
  expect(suggestRouteName({ name: '2010-05-28T01:16:35.000Z', fileName: '8841_20.fit' })).toBe(
    'New route',
  );
});

test('cuts a long name to the limit without splitting an emoji', () => {
  expect(suggestRouteName({ name: `${'a'.repeat(99)}🚴`, fileName: '' })).toBe('a'.repeat(99));
});
