import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { PROFILE_RANGES } from '@/domain/pacing/profile-ranges';
import { DEFAULT_RIDER_PROFILE } from '@/domain/pacing/rider-profile';
import { METRIC_UNITS, UK_UNITS, type Units, US_UNITS } from '@/domain/units/units';

import {
  createProfileFormSchema,
  getProfileFormValues,
  type ProfileFormValues,
} from './profile-form-schema';

function submitForm(
  edits: Partial<ProfileFormValues>,
  units: Units,
  profile = DEFAULT_RIDER_PROFILE,
) {
  const values = { ...getProfileFormValues(profile, units), ...edits };
  return createProfileFormSchema(profile, units).safeParse(values);
}

test('saving any profile unchanged, in any units, leaves every stored value exact', () => {
  const measurementsArbitrary = fc.record({
    weightKg: fc.double({ ...PROFILE_RANGES.weightKg, noNaN: true }),
    bikeKg: fc.double({ ...PROFILE_RANGES.bikeKg, noNaN: true }),
    flatSpeedKmh: fc.double({ ...PROFILE_RANGES.flatSpeedKmh, noNaN: true }),
  });
  const unitsArbitrary = fc.constantFrom(METRIC_UNITS, UK_UNITS, US_UNITS);
  fc.assert(
    fc.property(measurementsArbitrary, unitsArbitrary, (measurements, units) => {
      const profile = { ...DEFAULT_RIDER_PROFILE, ...measurements };
      expect(submitForm({}, units, profile).data).toEqual(profile);
    }),
  );
});

test('an edit in miles is stored metric and changes no other property', () => {
  const calibratedProfile = { ...DEFAULT_RIDER_PROFILE, climbingEffort: 4, descentLimitKmh: 52 };

  expect(submitForm({ flatSpeed: '20' }, US_UNITS, calibratedProfile).data).toEqual({
    ...calibratedProfile,
    flatSpeedKmh: 20 * 1.609_344,
  });
});

test('accepts a decimal comma', () => {
  expect(submitForm({ bikeWeight: '7,8' }, METRIC_UNITS).data?.bikeKg).toBeCloseTo(7.8);
});

test.each([
  { edits: { riderWeight: '29.9' }, units: METRIC_UNITS, expected: 'Enter 30 to 200 kg.' },
  { edits: { riderWeight: '441' }, units: US_UNITS, expected: 'Enter 67 to 440 lb.' },
  { edits: { flatSpeed: '' }, units: US_UNITS, expected: 'Enter 7 to 31 mph.' },
  { edits: { carbsTarget: '-1' }, units: US_UNITS, expected: 'Enter 0 to 150 g/h.' },
])('$edits is refused with $expected', ({ edits, units, expected }) => {
  expect(submitForm(edits, units).error?.issues).toMatchObject([
    { path: Object.keys(edits), message: expected },
  ]);
});

test.each(['67', '440'])('accepts %s lb, a limit that the message names', (riderWeight) => {
  expect(submitForm({ riderWeight }, US_UNITS).success).toBe(true);
});
