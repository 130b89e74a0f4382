import type { Location } from '@ridevane/api-schema/forecast';

export interface WeatherModel {
  /** The value of Open-Meteo's `models` parameter. */
  name: string;
  updateIntervalHours: number;
}

export const GLOBAL_MODEL: WeatherModel = { name: 'ecmwf_ifs', updateIntervalHours: 6 };
export const ENSEMBLE_MODEL: WeatherModel = {
  name: 'ecmwf_ifs025_ensemble',
  updateIntervalHours: 6,
};
export const ENSEMBLE_MEMBER_COUNT = 51;

const HARMONIE_NL = { name: 'knmi_harmonie_arome_netherlands', updateIntervalHours: 1 };
const UKV = { name: 'ukmo_uk_deterministic_2km', updateIntervalHours: 1 };
const MET_NORDIC = { name: 'metno_nordic', updateIntervalHours: 1 };
const HARMONIE_DK = { name: 'dmi_harmonie_arome_europe', updateIntervalHours: 3 };
const ICON_CH2 = { name: 'meteoswiss_icon_ch2', updateIntervalHours: 6 };
const CLAEF = { name: 'geosphere_claef_austria', updateIntervalHours: 3 };
const ICON_D2 = { name: 'dwd_icon_d2', updateIntervalHours: 3 };
const AROME = { name: 'meteofrance_arome_france', updateIntervalHours: 3 };
// It runs every 12 h, but the global model that is fetched with it updates every 6 h.
const ICON_2I = { name: 'italia_meteo_arpae_icon_2i', updateIntervalHours: 6 };
const HRDPS = { name: 'cmc_gem_hrdps', updateIntervalHours: 6 };
const HRRR = { name: 'ncep_hrrr_conus', updateIntervalHours: 1 };
const MSM = { name: 'jma_msm', updateIntervalHours: 3 };

/**
 * The first box that contains a location selects its model. A box may include land across a border,
 * which the model also covers, or a corner that it does not, where only the global model answers.
 */
const REGIONS = [
  { model: HARMONIE_NL, south: 49.5, north: 53.8, west: 2.5, east: 6.4 }, // Netherlands, Belgium
  { model: HARMONIE_NL, south: 51.8, north: 53.8, west: 6.4, east: 7.25 }, // East Netherlands
  { model: UKV, south: 49.9, north: 61, west: -11, east: 1 }, // UK, Ireland
  { model: UKV, south: 51, north: 61, west: 1, east: 1.8 }, // Kent, East Anglia
  { model: MET_NORDIC, south: 54.9, north: 71.5, west: 4, east: 32 }, // Nordic countries
  { model: HARMONIE_DK, south: 61, north: 67, west: -25, east: -6 }, // Iceland, Faroe Islands
  { model: ICON_CH2, south: 45.8, north: 47.8, west: 5.9, east: 10.5 }, // Switzerland
  { model: CLAEF, south: 46.6, north: 47.6, west: 10.5, east: 13 }, // Tyrol
  { model: CLAEF, south: 46.35, north: 49, west: 13, east: 17.2 }, // Rest of Austria
  { model: ICON_D2, south: 47.2, north: 54.9, west: 6.4, east: 19 }, // Germany and eastwards
  { model: AROME, south: 41.3, north: 51.2, west: -6.2, east: 7.55 }, // France
  { model: AROME, south: 41.3, north: 43.1, west: 8.5, east: 9.6 }, // Corsica
  { model: ICON_2I, south: 35.4, north: 46.6, west: 7.55, east: 18.6 }, // Italy
  { model: HRDPS, south: 49, north: 65, west: -141, east: -52 }, // Canada
  { model: HRDPS, south: 45, north: 49, west: -84, east: -52 }, // South-east Canada
  { model: HRDPS, south: 43.2, north: 45, west: -82.4, east: -76.3 }, // South Ontario
  { model: HRDPS, south: 43.2, north: 45, west: -66.5, east: -59 }, // Nova Scotia
  { model: HRRR, south: 24, north: 49, west: -125, east: -66.5 }, // Contiguous US
  { model: MSM, south: 24, north: 46, west: 122.5, east: 146 }, // Japan, Korea
];

/** The national high-resolution model for a location, else the global model. */
export function selectModel({ lat, lon }: Location): WeatherModel {
  const region = REGIONS.find(
    ({ south, north, west, east }) => lat >= south && lat <= north && lon >= west && lon <= east,
  );
  return region?.model ?? GLOBAL_MODEL;
}
