import type { ForecastSample } from '@ridevane/api-schema/forecast';
import { millisecondsInHour } from 'date-fns/constants';
import { meanBy, range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { type ScenarioName, WEATHER_SCENARIOS } from './scenarios';
import { fetchForecasts } from '../server/forecast-requests';
import { startTestBackend, UTRECHT } from '../server/start-test-backend';

test.each<[ScenarioName, string, (sample: ForecastSample) => boolean]>([
  ['calm', 'wind under 1 m/s', ({ windMs }) => windMs < 1],
  ['south-wind', 'wind from 180°', ({ windDirDeg }) => windDirDeg === 180],
  ['heavy-rain', 'at least 8 mm of rain', ({ precipMm }) => precipMm >= 8],
  ['gusts', 'gusts over 50 km/h', ({ gustMs }) => gustMs * 3.6 > 50],
  ['frost', 'air under 0 °C', ({ tempC }) => tempC < 0],
  [
    'models-disagree',
    'a wind spread over 10 km/h',
    (sample) => (sample.ensembleWindP90 - sample.ensembleWindP10) * 3.6 > 10,
  ],
])('%s has %s at every hour', async (weatherScenario, _description, isExpected) => {
  const { url } = await startTestBackend({ weatherScenario });
  const [{ samples }] = await fetchForecasts(url, [UTRECHT]);
  expect(samples.filter((sample) => !isExpected(sample))).toEqual([]);
});

test.each(range(1, 13))(
  'changeable weather is mostly, but not always, rideable in month %i',
  (month) => {
    const rideableShare = meanBy(range(28 * 24), (hour) => {
      const time = Date.UTC(2026, month - 1) + hour * millisecondsInHour;
      const { precipMm, gustMs, seaLevelTempC } = WEATHER_SCENARIOS.changeable(UTRECHT, time);
      return Number(precipMm < 0.1 && gustMs * 3.6 < 40 && seaLevelTempC > 3);
    });
    expect(rideableShare).toBeGreaterThan(0.7);
    expect(rideableShare).toBeLessThan(0.95);
  },
);
