import { type ScaleLinear, scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';

import type { ChartSample } from '@/domain/route-detail/chart-samples';

export const CHART_HEIGHT = 300;
const CHART_MARGIN = { left: 34, right: 20 };

/** Between a panel and the baseline of its title. */
export const TITLE_GAP = 7;

/** The bottom and top edge of each panel. */
export const PANEL_RANGES = {
  wind: [152, 28],
  weather: [214, 182],
  elevation: [274, 244],
} as const;

/** What the panels share: the samples and their horizontal positions. */
export interface ChartPlot {
  samples: ChartSample[];
  /** From metres. */
  scaleX: ScaleLinear<number, number>;
  left: number;
  right: number;
}

export function createChartPlot(
  samples: ChartSample[],
  distanceM: number,
  width: number,
): ChartPlot {
  const left = CHART_MARGIN.left;
  const right = width - CHART_MARGIN.right;
  return { samples, left, right, scaleX: scaleLinear([0, distanceM], [left, right]) };
}

/** Null leaves a gap. */
type GetY = (sample: ChartSample) => number | null;

export function formatLinePath(
  { samples, scaleX }: ChartPlot,
  getY: (sample: ChartSample) => number,
) {
  return line<ChartSample>(({ distanceM }) => scaleX(distanceM), getY)(samples) ?? '';
}

export function formatAreaPath({ samples, scaleX }: ChartPlot, getBaseY: GetY, getY: GetY) {
  const generateArea = area<ChartSample>(
    ({ distanceM }) => scaleX(distanceM),
    (sample) => getBaseY(sample) ?? 0,
    (sample) => getY(sample) ?? 0,
  );
  return generateArea.defined((sample) => getY(sample) !== null)(samples) ?? '';
}
