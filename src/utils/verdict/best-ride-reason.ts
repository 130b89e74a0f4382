import { upperFirst } from 'es-toolkit';

import type { Units } from '@/domain/units/units';
import type { Verdict } from '@/domain/verdict/verdict';

import { listHazardPhrases } from './hazard-phrases';
import { formatApparentRange, joinWithAnd } from './phrases';
import { nameRain } from './rain-phrase';
import { describeStretchWind } from './wind-text';

/** The second half decides how a ride is remembered. */
function nameFinalWind({ windOut, windBack, loop }: Verdict, units: Units): string {
  const { speed, label } = describeStretchWind(windBack, units);
  const name = windBack.kind === 'calm' ? 'hardly any wind' : `${speed} ${label.toLowerCase()}`;
  if (windOut.kind === windBack.kind) return name;
  return `${name} ${loop === 'oneway' ? 'to finish' : 'on the way home'}`;
}

/** One short line on why a start is the week's best: "Dry, feels like 16°C, hardly any wind". */
export function describeBestRideReason(verdict: Verdict, units: Units): string {
  const hazards = listHazardPhrases(verdict, units);
  if (hazards.length > 0) return `The best on offer, despite ${joinWithAnd(hazards)}`;
  const rain = upperFirst(nameRain(verdict, units) ?? 'dry');
  const temperature = formatApparentRange(verdict.figures, units);
  return `${rain}, feels like ${temperature}, ${nameFinalWind(verdict, units)}`;
}
