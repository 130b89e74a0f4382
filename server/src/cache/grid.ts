import type { Location } from '@ridevane/api-schema/forecast';

const FORECAST_CELLS_PER_DEGREE = 50;
/** The ensemble model's own 0.25° grid. A finer one would pay for the same values again. */
const ENSEMBLE_CELLS_PER_DEGREE = 4;

/** A grid cell, by its centre. */
export interface Cell extends Location {
  key: string;
}

function snapToCell(location: Location, cellsPerDegree: number): Cell {
  const lat = Math.round(location.lat * cellsPerDegree) / cellsPerDegree;
  const lon = Math.round(location.lon * cellsPerDegree) / cellsPerDegree;
  return { lat, lon, key: `${lat},${lon}` };
}

export function getForecastCell(location: Location): Cell {
  return snapToCell(location, FORECAST_CELLS_PER_DEGREE);
}

export function getEnsembleCell(location: Location): Cell {
  return snapToCell(location, ENSEMBLE_CELLS_PER_DEGREE);
}
