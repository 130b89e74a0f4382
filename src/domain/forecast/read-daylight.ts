import { millisecondsInHour } from 'date-fns/constants';
import { getPosition } from 'suncalc';

import type { Position } from '../route/route-geometry';

/** Sunset is at a true altitude of −0.833°, to which suncalc adds 0.484° of refraction. */
const SUNSET_ALTITUDE_DEG = -0.349;
/** The Earth turns 15° an hour, and a rider moves less than another 1°. */
const MAX_ALTITUDE_RATE_DEG_PER_H = 16;

interface DaylightReading {
  isDark: boolean;
  /** The earliest time at which the sun can reach the rider's horizon. */
  validUntil: number;
}

export function readDaylight({ lat, lon }: Position, time: number): DaylightReading {
  const aboveHorizonDeg = getPosition(new Date(time), lat, lon).altitude - SUNSET_ALTITUDE_DEG;
  const hoursToHorizon = Math.abs(aboveHorizonDeg) / MAX_ALTITUDE_RATE_DEG_PER_H;
  return { isDark: aboveHorizonDeg < 0, validUntil: time + hoursToHorizon * millisecondsInHour };
}
