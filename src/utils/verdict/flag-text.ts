import { upperFirst } from 'es-toolkit';

import type { Units } from '@/domain/units/units';
import type { RideFigures, SafetyFlag, Verdict } from '@/domain/verdict/verdict';

import { formatRideTime } from '../format-time';
import { describeLocation } from './phrases';
import { formatSpeedMs, formatTemperature } from '../units/format-measurement';

function describeDanger({ kind, hasIceRisk }: SafetyFlag, figures: RideFigures, units: Units) {
  if (kind === 'thunder') {
    return { title: 'Risk of lightning', advice: 'Pick another time if you can.' };
  }
  if (kind === 'gust') {
    const title = `Gusts of ${formatSpeedMs(figures.maxGustMs, units)}`;
    return { title, advice: 'Take care on open roads, bridges and descents.' };
  }
  if (hasIceRisk) {
    return { title: 'Risk of ice', advice: 'Take care on bridges and shaded corners.' };
  }
  const title = `Feels like ${formatTemperature(figures.minApparentC, units)}`;
  return { title, advice: 'Cover your hands, feet and face.' };
}

/** What the danger is, where and when on the ride it applies, and what to do about it. */
export function describeFlag(
  flag: SafetyFlag,
  { figures, distanceM, startAt, timeZone }: Verdict,
  units: Units,
  uses24HourClock: boolean,
) {
  const { title, advice } = describeDanger(flag, figures, units);
  const from = formatRideTime(flag.fromAt, { timeZone, uses24HourClock }, startAt);
  const to = formatRideTime(flag.toAt, { timeZone, uses24HourClock }, startAt);
  const period = from === to ? `at ${from}` : `${from} to ${to}`;
  const location = upperFirst(describeLocation(flag, distanceM, units));
  return { title, detail: `${location}, ${period}. ${advice}` };
}
