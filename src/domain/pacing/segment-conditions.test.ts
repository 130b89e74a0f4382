import { expect, test } from 'vitest';

import { evaluateScenario } from '@dev/fixtures/ride-scenario';
import { generateGeometry } from '@dev/fixtures/tracks';

test.each([
  ['south', 180, 7.624, 0],
  ['north', 360, -7.624, 0],
  ['east', 90, 0, 7.624],
  ['west', 270, 0, -7.624],
])(
  'splits a 10 m/s %s wind for a rider heading north',
  (_, windDirDeg, tailwindMs, crosswindMs) => {
    expect(evaluateScenario({ weather: { windMs: 10, windDirDeg } }).conditions[0]).toMatchObject({
      tailwindMs: expect.closeTo(tailwindMs),
      crosswindMs: expect.closeTo(crosswindMs),
    });
  },
);

test('2.94 m/s from 310° is a 2.546 m/s headwind on a bearing of 340° (Martin et al., 1998)', () => {
  const { conditions } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 1000, bearingDeg: 340 }),
    weather: { windMs: 2.94 / 0.7624, windDirDeg: 310 },
  });
  expect(conditions[0].tailwindMs).toBeCloseTo(-2.546);
});

test('the ensemble range of a headwind runs from the strongest to the weakest', () => {
  const weather = { windMs: 7, ensembleWindP10: 5, ensembleWindP90: 10 };
  expect(evaluateScenario({ weather }).conditions[0].tailwindRangeMs).toEqual({
    low: expect.closeTo(-7.624),
    high: expect.closeTo(-3.812),
  });
});

test('every temperature is 2.6 °C lower 400 m above the forecast location', () => {
  const { conditions } = evaluateScenario({
    geometry: generateGeometry({ distanceM: 1000, getElevationM: () => 500 }),
    weather: { elevationM: 100, tempC: 10, apparentC: 8, ensembleTempP10: 9, ensembleTempP90: 12 },
  });
  expect(conditions[0]).toMatchObject({
    tempC: expect.closeTo(7.4),
    apparentC: expect.closeTo(5.4),
    tempRangeC: { low: expect.closeTo(6.4), high: expect.closeTo(9.4) },
  });
});
