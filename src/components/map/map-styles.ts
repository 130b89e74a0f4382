import type { ColorName } from '@/constants/theme';
import type { MarkerKind } from '@/domain/wind-map/wind-map';

export const TRACK_STYLE = {
  lineWidth: 4.5,
  lineOffset: 3,
  casingWidth: 7.5,
  crosswindWidth: 18,
  crosswindOpacity: 0.45,
};

/** Clears the logo, the attribution button and the full-screen button. */
export const MAP_PADDING = 36;

interface MarkerStyle {
  radius: number;
  fill: ColorName;
  fillOpacity: number;
  stroke: ColorName;
  strokeWidth: number;
}

export const MARKER_STYLES: Record<MarkerKind | 'cursor', MarkerStyle> = {
  start: { radius: 7, fill: 'fair', fillOpacity: 1, stroke: 'onInk', strokeWidth: 2 },
  turn: { radius: 7, fill: 'card', fillOpacity: 1, stroke: 'ink', strokeWidth: 2 },
  finish: { radius: 7, fill: 'card', fillOpacity: 1, stroke: 'ink', strokeWidth: 2 },
  stop: { radius: 4.5, fill: 'ink', fillOpacity: 1, stroke: 'card', strokeWidth: 1.5 },
  cursor: { radius: 13, fill: 'ink', fillOpacity: 0.15, stroke: 'ink', strokeWidth: 2.5 },
};
