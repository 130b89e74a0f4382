import type { Location } from '@ridevane/api-schema/forecast';
import { clamp } from 'es-toolkit';

const FORECAST_POINTS_PER_DEGREE = 50;
/** The ensemble model's own 0.25° grid. A finer one would pay for the same values again. */
const ENSEMBLE_POINTS_PER_DEGREE = 4;

/** A grid cell, by its centre. */
export interface Cell extends Location {
  key: string;
}

/** Rounds to the nearest of every `stride`th grid point. */
function snapToGrid(angleDeg: number, pointsPerDegree: number, stride = 1): number {
  return (Math.round((angleDeg * pointsPerDegree) / stride) * stride) / pointsPerDegree;
}

function createCell(lat: number, lon: number): Cell {
  return { lat, lon, key: `${lat},${lon}` };
}

export function getForecastCell({ lat, lon }: Location): Cell {
  return createCell(
    snapToGrid(lat, FORECAST_POINTS_PER_DEGREE),
    snapToGrid(lon, FORECAST_POINTS_PER_DEGREE),
  );
}

/**
 * At 52° N, 0.25° of longitude is only 17 km, finer than the model's 25 km. So a cell spans as many
 * grid columns as make it at least as wide as it is high.
 */
export function getEnsembleCell(location: Location): Cell {
  const lat = snapToGrid(location.lat, ENSEMBLE_POINTS_PER_DEGREE);
  const columnCount = Math.ceil(1 / Math.cos((lat * Math.PI) / 180));
  const lon = snapToGrid(location.lon, ENSEMBLE_POINTS_PER_DEGREE, columnCount);
  return createCell(lat, clamp(lon, -180, 180));
}
