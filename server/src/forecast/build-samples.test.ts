import { expect, test } from 'vitest';

import { buildSamples } from './build-samples.ts';
import { MILLISECONDS_PER_HOUR } from '../clock.ts';
import type { EnsembleSpread } from '../open-meteo/ensemble-spread.ts';
import type { ForecastSeries } from '../open-meteo/merge-models.ts';

const LOCATION = { lat: 46.6, lon: 8.6 };
const SERIES: ForecastSeries = {
  elevationM: 1000,
  times: [MILLISECONDS_PER_HOUR],
  model: ['ecmwf_ifs'],
  windMs: [null],
  windDirDeg: [null],
  tempC: [null],
  apparentC: [null],
  gustMs: [null],
  precipMm: [null],
  precipProb: [null],
  thunder: [false],
};
const SPREAD: EnsembleSpread = {
  elevationM: 1000,
  times: [0, MILLISECONDS_PER_HOUR],
  windP10: [1, 2],
  windP90: [3, 4],
  tempP10: [5, 6],
  tempP90: [7, 8],
};

test('joins an ensemble that starts earlier by time, not by index', () => {
  expect(buildSamples(LOCATION, SERIES, SPREAD)).toMatchObject([
    { ensembleWindP10: 2, ensembleWindP90: 4, ensembleTempP10: 6, ensembleTempP90: 8 },
  ]);
});

test('adds 6.5 °C to the range of an ensemble cell that lies 1,000 m higher', () => {
  expect(buildSamples(LOCATION, SERIES, { ...SPREAD, elevationM: 2000 })).toMatchObject([
    { ensembleTempP10: 12.5, ensembleTempP90: 14.5 },
  ]);
});

test('leaves the range uncorrected when an elevation is unknown', () => {
  expect(buildSamples(LOCATION, SERIES, { ...SPREAD, elevationM: null })).toMatchObject([
    { ensembleTempP10: 6 },
  ]);
});

test('keeps missing values null', () => {
  expect(buildSamples(LOCATION, SERIES)).toMatchObject([
    { windMs: null, gustMs: null, tempC: null, precipMm: null, ensembleTempP10: null },
  ]);
});
