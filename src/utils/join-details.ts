import { compact } from 'es-toolkit';

import { preventUnitBreaks } from './prevent-unit-breaks';

/** "52 km · 480 m up · Strava", without the absent details. A separator never starts a line. */
export function joinDetails(details: (string | false | null)[]): string {
  return preventUnitBreaks(compact(details).join('\u00A0· '));
}
