import { clamp } from 'es-toolkit';

const LAPSE_RATE_C_PER_M = 6.5 / 1000;
const MAX_CORRECTION_C = 5;

/** What to add to a temperature forecast at `fromElevationM` to get that at `toElevationM`. */
export function computeTempCorrectionC(fromElevationM: number | null, toElevationM: number | null) {
  if (fromElevationM === null || toElevationM === null) return 0;
  const correctionC = (fromElevationM - toElevationM) * LAPSE_RATE_C_PER_M;
  return clamp(correctionC, -MAX_CORRECTION_C, MAX_CORRECTION_C);
}
