import type { Location } from '@ridevane/api-schema/forecast';

type Range = [min: number, max: number];

/** What Open-Meteo documents for a model. Independent of the server's table, which it checks. */
export interface CatalogModel {
  lat: Range;
  lon: Range;
  horizonHours: number;
  /** The box of a projected grid includes corners without data. */
  isProjected?: boolean;
  lacks?: ('gusts' | 'probability' | 'thunder')[];
  memberCount?: number;
}

const GLOBAL: CatalogModel = { lat: [-90, 90], lon: [-180, 180], horizonHours: 360 };

// prettier-ignore
const FORECAST_MODELS = new Map<string, CatalogModel>([
  ['ecmwf_ifs', GLOBAL],
  ['knmi_harmonie_arome_netherlands', { lat: [49, 56], lon: [0, 11.28], horizonHours: 60, lacks: ['probability', 'thunder'] }],
  ['dwd_icon_d2', { lat: [43.18, 58.08], lon: [-3.94, 20.34], horizonHours: 48 }],
  ['meteofrance_arome_france', { lat: [37.5, 55.4], lon: [-12, 16], horizonHours: 48, lacks: ['probability'] }],
  ['ukmo_uk_deterministic_2km', { lat: [44.5, 63], lon: [-24.6, 15.4], horizonHours: 48, isProjected: true }],
  ['metno_nordic', { lat: [52.3, 73.9], lon: [-11.8, 41.8], horizonHours: 60, isProjected: true, lacks: ['probability', 'thunder'] }],
  ['dmi_harmonie_arome_europe', { lat: [37.7, 69.9], lon: [-43.2, 40.1], horizonHours: 60, isProjected: true, lacks: ['probability'] }],
  ['meteoswiss_icon_ch2', { lat: [42.6, 50], lon: [0, 16.8], horizonHours: 120, isProjected: true }],
  ['geosphere_claef_austria', { lat: [43, 51.5], lon: [5.03, 22.57], horizonHours: 60, lacks: ['probability'] }],
  ['italia_meteo_arpae_icon_2i', { lat: [33.7, 48.9], lon: [3, 22], horizonHours: 72, lacks: ['probability'] }],
  ['ncep_hrrr_conus', { lat: [21.1, 52.6], lon: [-134.1, -60.9], horizonHours: 48, isProjected: true }],
  ['cmc_gem_hrdps', { lat: [27.3, 70.6], lon: [-152.7, -40.7], horizonHours: 48, isProjected: true, lacks: ['probability'] }],
  ['jma_msm', { lat: [22.4, 47.6], lon: [120, 150], horizonHours: 96, lacks: ['gusts', 'probability', 'thunder'] }],
]);

export const MODELS_BY_ENDPOINT = {
  forecast: FORECAST_MODELS,
  ensemble: new Map<string, CatalogModel>([
    ['ecmwf_ifs025_ensemble', { ...GLOBAL, memberCount: 51 }],
  ]),
};

export type Endpoint = keyof typeof MODELS_BY_ENDPOINT;

/** 0 at the centre of the range, 1 at either end. */
function computeRelativeOffset(value: number, [min, max]: Range): number {
  return Math.abs(2 * value - min - max) / (max - min);
}

export function coversLocation(model: CatalogModel, { lat, lon }: Location): boolean {
  const latOffset = computeRelativeOffset(lat, model.lat);
  const lonOffset = computeRelativeOffset(lon, model.lon);
  const isCorner = latOffset + lonOffset > 1.6;
  return latOffset <= 1 && lonOffset <= 1 && !(model.isProjected && isCorner);
}
