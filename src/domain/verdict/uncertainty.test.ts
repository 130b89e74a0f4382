import { expect, test } from 'vitest';

import { evaluateScenario, type RideScenario } from '@dev/fixtures/ride-scenario';

const getUncertainty = (weather: RideScenario['weather']) =>
  evaluateScenario({ weather }).verdict.uncertainty;

test('models agree up to a spread of 10 km/h and 4 °C', () => {
  const weather = { ensembleWindP90: 10 / 3.6, ensembleTempP10: 12.1, ensembleTempP90: 16.1 };
  expect(getUncertainty(weather)).toEqual({ kind: 'models-agree' });
});

test('a wind spread over 10 km/h at 10 m gives the likely range at rider height', () => {
  expect(getUncertainty({ ensembleWindP10: 2, ensembleWindP90: 5 })).toEqual({
    kind: 'models-disagree',
    windRangeMs: { low: expect.closeTo(1.525), high: expect.closeTo(3.812) },
    tempRangeC: null,
  });
});

test('the notice shows the widest temperature spread on the ride', () => {
  const uncertainty = getUncertainty(({ lat }) => ({ ensembleTempP90: lat > 52.2 ? 23 : 21 }));
  expect(uncertainty).toMatchObject({ windRangeMs: null, tempRangeC: { low: 16, high: 23 } });
});

test('confidence is unavailable when part of the ride has no ensemble', () => {
  const uncertainty = getUncertainty(({ lat }) => ({ ensembleWindP90: lat > 52.2 ? null : 0 }));
  expect(uncertainty).toEqual({ kind: 'unavailable' });
});
