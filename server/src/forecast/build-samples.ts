import type { ForecastSample, Location } from '@ridevane/api-schema/forecast';
import { isNil, round, zip } from 'es-toolkit';

import type { EnsembleSpread } from '../open-meteo/ensemble-spread.ts';
import type { ForecastSeries } from '../open-meteo/merge-models.ts';

const LAPSE_RATE_C_PER_M = 0.0065;

const EMPTY_SPREAD: EnsembleSpread = {
  elevationM: null,
  times: [],
  windP10: [],
  windP90: [],
  tempP10: [],
  tempP90: [],
};

/** In mountains, the centre of an ensemble cell can lie a kilometre above or below the road. */
function computeTempCorrectionC(series: ForecastSeries, spread: EnsembleSpread): number {
  if (series.elevationM === null || spread.elevationM === null) return 0;
  return (spread.elevationM - series.elevationM) * LAPSE_RATE_C_PER_M;
}

/** Joins a cell's forecast and its ensemble spread by hour. */
export function buildSamples(
  { lat, lon }: Location,
  series: ForecastSeries,
  spread = EMPTY_SPREAD,
): ForecastSample[] {
  const correctionC = computeTempCorrectionC(series, spread);
  const correctTempC = (tempC: number | null | undefined) =>
    isNil(tempC) ? null : round(tempC + correctionC, 1);

  return zip(series.times, series.model, series.thunder).map(([time, model, thunder], index) => {
    const spreadIndex = spread.times.indexOf(time);
    return {
      lat,
      lon,
      time,
      windMs: series.windMs[index] ?? null,
      gustMs: series.gustMs[index] ?? null,
      windDirDeg: series.windDirDeg[index] ?? null,
      tempC: series.tempC[index] ?? null,
      apparentC: series.apparentC[index] ?? null,
      precipMm: series.precipMm[index] ?? null,
      precipProb: series.precipProb[index] ?? null,
      thunder,
      ensembleWindP10: spread.windP10[spreadIndex] ?? null,
      ensembleWindP90: spread.windP90[spreadIndex] ?? null,
      ensembleTempP10: correctTempC(spread.tempP10[spreadIndex]),
      ensembleTempP90: correctTempC(spread.tempP90[spreadIndex]),
      elevationM: series.elevationM,
      model,
    };
  });
}
