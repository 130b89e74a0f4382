/** Wind profile power law, from the forecast's 10 m down to 1.5 m over open ground. */
export const RIDER_HEIGHT_FACTOR = (1.5 / 10) ** 0.143;

const NEUTRAL_WIND_LIMIT_MS = 1;

export type WindClass = 'tailwind' | 'headwind' | 'neutral';

export function classifyWind(tailwindMs: number): WindClass {
  if (tailwindMs > NEUTRAL_WIND_LIMIT_MS) return 'tailwind';
  return tailwindMs < -NEUTRAL_WIND_LIMIT_MS ? 'headwind' : 'neutral';
}
