import { sumBy } from 'es-toolkit';

import type { StretchWind } from './verdict';
import { classifyWind } from '../forecast/wind';
import type { SegmentConditions } from '../pacing/segment-conditions';

const CALM_WIND_MS = 2;
/** A road that heads every way equally has 2/π (0.64) of the wind from the side. */
const MIN_CROSS_TO_TOTAL_RATIO = 0.75;
const MAX_CROSS_TO_ALONG_RATIO = 3;
const MIN_PREVAILING_DISTANCE_RATIO = 0.4;
const MIN_PREVAILING_TO_OPPOSITE_RATIO = 1.5;

const sumLengthM = (conditions: SegmentConditions[]) =>
  sumBy(conditions, ({ segment }) => segment.lengthM);

function computeMeanByDistance(
  conditions: SegmentConditions[],
  getValue: (entry: SegmentConditions) => number,
): number {
  const weightedSum = sumBy(conditions, (entry) => getValue(entry) * entry.segment.lengthM);
  return weightedSum / sumLengthM(conditions);
}

export function computeMeanTailwindMs(conditions: SegmentConditions[]): number {
  return computeMeanByDistance(conditions, ({ tailwindMs }) => tailwindMs);
}

/**
 * The headwind or the tailwind, if it clearly outweighs the other. On a winding road the two
 * largely cancel in `meanTailwindMs`, so that alone understates what the rider feels.
 */
function findPrevailingWind(conditions: SegmentConditions[], meanTailwindMs: number) {
  const kind = meanTailwindMs > 0 ? 'tailwind' : 'headwind';
  const matching = conditions.filter(({ tailwindMs }) => classifyWind(tailwindMs) === kind);
  if (matching.length === 0) return null;

  const distanceRatio = sumLengthM(matching) / sumLengthM(conditions);
  const speedMs = Math.abs(computeMeanTailwindMs(matching));
  const contributionMs = speedMs * distanceRatio;
  const oppositeContributionMs = contributionMs - Math.abs(meanTailwindMs);
  const isWidespread =
    distanceRatio >= MIN_PREVAILING_DISTANCE_RATIO || classifyWind(meanTailwindMs) === kind;
  return isWidespread && contributionMs >= MIN_PREVAILING_TO_OPPOSITE_RATIO * oppositeContributionMs
    ? ({ kind, speedMs, distanceRatio } as const)
    : null;
}

export function measureStretchWind(conditions: SegmentConditions[]): StretchWind {
  const tailwindMs = computeMeanTailwindMs(conditions);
  const windMs = computeMeanByDistance(conditions, (entry) => entry.windMs);
  const wholeStretch = { tailwindMs, distanceRatio: 1 };
  if (windMs < CALM_WIND_MS && classifyWind(tailwindMs) === 'neutral') {
    return { ...wholeStretch, kind: 'calm', speedMs: windMs };
  }

  const crosswindMs = computeMeanByDistance(conditions, (entry) => Math.abs(entry.crosswindMs));
  const prevailing = findPrevailingWind(conditions, tailwindMs);
  if (prevailing && crosswindMs < MAX_CROSS_TO_ALONG_RATIO * prevailing.speedMs) {
    return { ...prevailing, tailwindMs };
  }
  return crosswindMs >= MIN_CROSS_TO_TOTAL_RATIO * windMs
    ? { ...wholeStretch, kind: 'crosswind', speedMs: crosswindMs }
    : { ...wholeStretch, kind: 'mixed', speedMs: windMs };
}
