import { uniq } from 'es-toolkit';

import { createEndpoint, type Endpoint, type EndpointDependencies } from './endpoint.ts';
import {
  computeEnsembleSpread,
  ENSEMBLE_VARIABLES,
  type EnsembleSpread,
} from './ensemble-spread.ts';
import { FORECAST_VARIABLES, type ForecastSeries, mergeModels } from './merge-models.ts';
import { ENSEMBLE_MEMBER_COUNT, GLOBAL_MODEL, type WeatherModel } from './models.ts';
import type { Query } from './query.ts';
import { MAX_ENTRY_AGE_HOURS } from '../cache/cell-store.ts';
import { MILLISECONDS_PER_MINUTE } from '../clock.ts';

const PAST_HOURS = 3;
/**
 * 8 days remain when the oldest cache entry is served. The extra hours are the current one, the
 * one that contains the end, and the one that relabelling the intervals removes.
 */
const FORECAST_HOURS = 8 * 24 + MAX_ENTRY_AGE_HOURS + 3;
/** Keeps an unresponsive ensemble from delaying every request and spending the forecasts' budget. */
const ENSEMBLE_COOLDOWN_MILLISECONDS = MILLISECONDS_PER_MINUTE;

export interface OpenMeteoClient {
  forecast: Endpoint<ForecastSeries>;
  ensemble: Endpoint<EnsembleSpread>;
}

/** Queries `model` together with the global model, and merges them. */
function buildForecastQuery(model: WeatherModel): Query<ForecastSeries> {
  const models = uniq([model.name, GLOBAL_MODEL.name]);
  return {
    variables: FORECAST_VARIABLES,
    models,
    memberCount: models.length,
    pastHours: PAST_HOURS,
    forecastHours: FORECAST_HOURS,
    parseReply: (reply) => mergeModels(reply, models),
  };
}

function buildEnsembleQuery(model: WeatherModel): Query<EnsembleSpread> {
  return {
    variables: ENSEMBLE_VARIABLES,
    models: [model.name],
    memberCount: ENSEMBLE_MEMBER_COUNT,
    // It is joined to forecasts that were fetched before or after it.
    pastHours: PAST_HOURS + MAX_ENTRY_AGE_HOURS,
    forecastHours: FORECAST_HOURS + MAX_ENTRY_AGE_HOURS,
    parseReply: computeEnsembleSpread,
  };
}

/**
 * The provider runs two calls of a key at once. With one queue for each endpoint, a slow ensemble
 * cannot occupy both.
 */
export function createOpenMeteoClient(dependencies: EndpointDependencies): OpenMeteoClient {
  const { config } = dependencies;
  return {
    forecast: createEndpoint(
      { url: config.OPEN_METEO_FORECAST_URL, buildQuery: buildForecastQuery },
      dependencies,
    ),
    ensemble: createEndpoint(
      {
        url: config.OPEN_METEO_ENSEMBLE_URL,
        buildQuery: buildEnsembleQuery,
        cooldownMilliseconds: ENSEMBLE_COOLDOWN_MILLISECONDS,
      },
      dependencies,
    ),
  };
}
