import { expect, test } from 'vitest';

import { joinDetails } from './join-details';

test('omits absent details', () => {
  expect(joinDetails([false, 'Strava', null])).toBe('Strava');
});

test('allows no line break before a unit or a separator', () => {
  expect(joinDetails(['52 km', 'Strava']).split(' ')).toEqual(['52\u00A0km\u00A0·', 'Strava']);
});
