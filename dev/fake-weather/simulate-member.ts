import { millisecondsInDay } from 'date-fns/constants';

import type { ModelWeather } from './variables';
import type { Weather } from './weather';

const LAPSE_RATE_C_PER_M = 0.0065;
const SPREAD_GROWTH_PER_DAY = 0.28;
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface MemberContext {
  /** Member 0 is the unperturbed forecast. */
  memberIndex: number;
  elevationM: number;
  time: number;
  now: number;
}

/** The members' errors are sinusoids of unit variance and evenly distributed phase. */
export function simulateMember(weather: Weather, context: MemberContext): ModelWeather {
  const { memberIndex, elevationM, time, now } = context;
  const leadDays = Math.max(0, time - now) / millisecondsInDay;
  const amplitude = memberIndex === 0 ? 0 : Math.SQRT2 * (1 + SPREAD_GROWTH_PER_DAY * leadDays);
  const phase = memberIndex * GOLDEN_ANGLE + time / millisecondsInDay;
  const tempErrorC = amplitude * weather.tempDeviationC * Math.cos(phase);
  return {
    ...weather,
    windMs: Math.max(0, weather.windMs + amplitude * weather.windDeviationMs * Math.sin(phase)),
    tempC: weather.seaLevelTempC - LAPSE_RATE_C_PER_M * elevationM + tempErrorC,
  };
}
