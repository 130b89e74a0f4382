import { sumBy } from 'es-toolkit';

import type { HalfWind } from './verdict';
import { classifyWind } from '../forecast/wind';
import type { SegmentConditions } from '../pacing/segment-conditions';

const CALM_WIND_MS = 2;
/** A road that heads every way equally has 2/π (0.64) of the wind from the side. */
const MIN_CROSSWIND_SHARE = 0.8;
const MIN_CROSS_TO_ALONG_RATIO = 3;

function classifyHalf(wind: Omit<HalfWind, 'kind'>): HalfWind['kind'] {
  const windClass = classifyWind(wind.tailwindMs);
  if (windClass === 'neutral' && wind.windMs < CALM_WIND_MS) return 'calm';
  const isFromTheSide =
    wind.crosswindMs >= MIN_CROSSWIND_SHARE * wind.windMs &&
    wind.crosswindMs >= MIN_CROSS_TO_ALONG_RATIO * Math.abs(wind.tailwindMs);
  if (isFromTheSide) return 'crosswind';
  return windClass === 'neutral' ? 'mixed' : windClass;
}

export function measureHalfWind(conditions: SegmentConditions[]): HalfWind {
  const distanceM = sumBy(conditions, ({ segment }) => segment.lengthM);
  const computeMean = (getValue: (entry: SegmentConditions) => number) =>
    sumBy(conditions, (entry) => getValue(entry) * entry.segment.lengthM) / distanceM;
  const wind = {
    tailwindMs: computeMean(({ tailwindMs }) => tailwindMs),
    crosswindMs: computeMean(({ crosswindMs }) => Math.abs(crosswindMs)),
    windMs: computeMean(({ windMs }) => windMs),
  };
  return { kind: classifyHalf(wind), ...wind };
}
