import { expect, test } from 'vitest';

import { METRIC_UNITS } from '@/domain/units/units';
import type { WeatherOverrides } from '@dev/fixtures/forecast';
import { evaluateScenario } from '@dev/fixtures/ride-scenario';

import { describeUncertainty } from './uncertainty-text';

const getNotice = (weather: WeatherOverrides) =>
  describeUncertainty(evaluateScenario({ weather }).verdict, METRIC_UNITS);

test('there is no notice when the models agree', () => {
  expect(getNotice({})).toBeNull();
});

test('a missing ensemble says that confidence is unavailable', () => {
  expect(getNotice({ ensembleWindP10: null })?.title).toBe('Forecast confidence unavailable');
});

test('a disagreement gives each likely range', () => {
  expect(getNotice({ ensembleWindP10: 4, ensembleWindP90: 10, ensembleTempP90: 22 })).toEqual({
    title: 'Forecast models disagree',
    detail: 'Be ready for wind of 11–27 km/h and anything from 16°C to 22°C.',
  });
});
