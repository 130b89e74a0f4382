import { uniq } from 'es-toolkit';

import { joinWithAnd } from './phrases';

/** By the agency prefix of a model identifier, so that the server can adopt a newer model. */
const MODEL_NAMES_BY_PREFIX = Object.entries({
  knmi: 'KNMI Harmonie',
  dwd: 'DWD ICON',
  meteofrance: 'Météo-France AROME',
  ukmo: 'UK Met Office',
  metno: 'MET Nordic',
  dmi: 'DMI Harmonie',
  meteoswiss: 'MeteoSwiss ICON',
  geosphere: 'GeoSphere Austria',
  italia_meteo: 'ItaliaMeteo ICON',
  chmi: 'CHMI Aladin',
  ncep_hrrr: 'NOAA HRRR',
  ncep_rrfs: 'NOAA RRFS',
  cmc: 'Environment Canada GEM',
  jma: 'JMA MSM',
  ecmwf: 'ECMWF global',
});

function getModelName(model: string): string {
  return MODEL_NAMES_BY_PREFIX.find(([prefix]) => model.startsWith(prefix))?.[1] ?? model;
}

/** "Forecast from the KNMI Harmonie and ECMWF global models." */
export function describeModels(models: string[]): string {
  const names = uniq(models.map(getModelName));
  return `Forecast from the ${joinWithAnd(names)} ${names.length === 1 ? 'model' : 'models'}.`;
}
