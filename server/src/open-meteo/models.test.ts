import { expect, test } from 'vitest';

import { coversLocation, MODELS_BY_ENDPOINT } from '@dev/fake-weather/model-catalog';

import { selectModel } from './models.ts';

test.each([
  ['Utrecht', 'knmi_harmonie_arome_netherlands', 52.1, 5.1],
  ['Enschede', 'knmi_harmonie_arome_netherlands', 52.2, 6.9],
  ['Oudenaarde', 'knmi_harmonie_arome_netherlands', 50.8, 3.6],
  ['Cologne', 'dwd_icon_d2', 50.9, 7],
  ['Munich', 'dwd_icon_d2', 48.1, 11.6],
  ['Paris', 'meteofrance_arome_france', 48.9, 2.4],
  ['Boulogne', 'meteofrance_arome_france', 50.7, 1.6],
  ['Briançon', 'meteofrance_arome_france', 44.9, 6.6],
  ['Dover', 'ukmo_uk_deterministic_2km', 51.1, 1.3],
  ['Inverness', 'ukmo_uk_deterministic_2km', 57.5, -4.2],
  ['Galway', 'ukmo_uk_deterministic_2km', 53.3, -9.1],
  ['Copenhagen', 'metno_nordic', 55.7, 12.6],
  ['Tromsø', 'metno_nordic', 69.6, 19],
  ['Helsinki', 'metno_nordic', 60.2, 24.9],
  ['Reykjavík', 'dmi_harmonie_arome_europe', 64.1, -21.9],
  ['Andermatt', 'meteoswiss_icon_ch2', 46.6, 8.6],
  ['Innsbruck', 'geosphere_claef_austria', 47.3, 11.4],
  ['Turin', 'italia_meteo_arpae_icon_2i', 45.1, 7.7],
  ['Palermo', 'italia_meteo_arpae_icon_2i', 38.1, 13.4],
  ['Seattle', 'ncep_hrrr_conus', 47.6, -122.3],
  ['Boston', 'ncep_hrrr_conus', 42.4, -71.1],
  ['Vancouver', 'cmc_gem_hrdps', 49.3, -123.1],
  ['Toronto', 'cmc_gem_hrdps', 43.7, -79.4],
  ['Tokyo', 'jma_msm', 35.7, 139.7],
  ['Adelaide', 'ecmwf_ifs', -34.9, 138.6],
])('%s uses %s, which covers it', (_city, expectedModel, lat, lon) => {
  expect(selectModel({ lat, lon }).name).toBe(expectedModel);
  expect(coversLocation(MODELS_BY_ENDPOINT.forecast.get(expectedModel), { lat, lon })).toBe(true);
});
