import type { Segment } from '../route/route-geometry';

const MIN_HEIGHT_M = 150;
const MIN_GRADE = 0.03;
/** A slope continues through a counter-slope lower than this... */
const MAX_COUNTER_SLOPE_M = 30;
/** ...and through a gentler stretch shorter than this. */
const MAX_GENTLE_STRETCH_M = 2000;

export interface Slope {
  firstIndex: number;
  lastIndex: number;
}

interface MeasuredSlope extends Slope {
  heightM: number;
  lengthM: number;
}

/** The climbs or descents of over 150 m that average at least 3%, as ranges of segment indexes. */
export function findLongSlopes(segments: Segment[], direction: 'climb' | 'descent'): Slope[] {
  const slopes: MeasuredSlope[] = [];
  let openSlope: MeasuredSlope | null = null;
  // Measured from the last steep segment of `openSlope`.
  let gapHeightM = 0;
  let gapLengthM = 0;

  for (const [index, segment] of segments.entries()) {
    const grade = direction === 'climb' ? segment.grade : -segment.grade;
    if (!openSlope) {
      if (grade < MIN_GRADE) continue;
      openSlope = { firstIndex: index, lastIndex: index, heightM: 0, lengthM: 0 };
      slopes.push(openSlope);
      gapHeightM = 0;
      gapLengthM = 0;
    }
    gapHeightM += grade * segment.lengthM;
    gapLengthM += segment.lengthM;
    if (grade >= MIN_GRADE) {
      openSlope.lastIndex = index;
      openSlope.heightM += gapHeightM;
      openSlope.lengthM += gapLengthM;
      gapHeightM = 0;
      gapLengthM = 0;
    } else if (gapHeightM <= -MAX_COUNTER_SLOPE_M || gapLengthM >= MAX_GENTLE_STRETCH_M) {
      openSlope = null;
    }
  }

  return slopes
    .filter(({ heightM, lengthM }) => heightM > MIN_HEIGHT_M && heightM >= MIN_GRADE * lengthM)
    .map(({ firstIndex, lastIndex }) => ({ firstIndex, lastIndex }));
}
