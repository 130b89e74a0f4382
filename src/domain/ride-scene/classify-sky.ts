import type { Verdict } from '../verdict/verdict';

export type Sky = 'clear' | 'cloud' | 'heat' | 'frost' | 'rain' | 'storm' | 'night';

const MIN_RAIN_MM = 0.2;
const MIN_HEAT_APPARENT_C = 30;
/** The forecast has no cloud cover, so a chance of showers stands for it. */
const MIN_CLOUD_PRECIP_PROB = 25;

/** Includes a capped darkness deduction, so that no sun is drawn above the headline "Dark". */
export function isNightRide({ cappedConditions, figures, movingTimeS }: Verdict): boolean {
  return cappedConditions.includes('dark') || figures.darkTimeS > movingTimeS / 2;
}

/** The one condition that characterises a ride, most severe first. */
export function classifySky(verdict: Verdict): Sky {
  const flagKinds = new Set(verdict.flags.map(({ kind }) => kind));
  if (flagKinds.has('thunder')) return 'storm';
  if (verdict.figures.expectedRainMm >= MIN_RAIN_MM) return 'rain';
  if (isNightRide(verdict)) return 'night';
  if (flagKinds.has('freeze')) return 'frost';
  if (verdict.figures.maxApparentC >= MIN_HEAT_APPARENT_C) return 'heat';
  return (verdict.figures.maxPrecipProb ?? 0) >= MIN_CLOUD_PRECIP_PROB ? 'cloud' : 'clear';
}
