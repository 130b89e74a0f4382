import { Images, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';

import type { WindMap } from '@/domain/wind-map/wind-map';

import { TRACK_STYLE } from './map-styles';
import arrowImage from '../../../assets/map/direction-arrow.png';
import { useTheme } from '../ui/use-theme';

/** Bundled, because a style's sprites and glyphs need the network. */
const IMAGES = { 'direction-arrow': arrowImage };
/** The image is 48 px wide. */
const ARROW_SCALE = 0.28;
const ROUND_LINE = {
  lineCap: 'round',
  lineJoin: 'round',
  lineOffset: TRACK_STYLE.lineOffset,
} as const;

export function MapboxTrackLayers({ windMap }: { windMap: WindMap }) {
  const { colors } = useTheme();
  return (
    <>
      <Images images={IMAGES} />
      <ShapeSource id="crosswinds" shape={windMap.crosswinds}>
        <LineLayer
          id="crosswind-halo"
          style={{
            ...ROUND_LINE,
            lineColor: colors.crosswind,
            lineOpacity: TRACK_STYLE.crosswindOpacity,
            lineWidth: TRACK_STYLE.crosswindWidth,
          }}
        />
      </ShapeSource>
      <ShapeSource id="wind-runs" shape={windMap.windRuns}>
        <LineLayer
          id="wind-casing"
          style={{ ...ROUND_LINE, lineColor: colors.card, lineWidth: TRACK_STYLE.casingWidth }}
        />
        <LineLayer
          id="wind-line"
          style={{
            ...ROUND_LINE,
            lineColor: [
              'match',
              ['get', 'wind'],
              'tailwind',
              colors.tailwind,
              'headwind',
              colors.headwind,
              colors.neutralWind,
            ],
            lineWidth: TRACK_STYLE.lineWidth,
          }}
        />
      </ShapeSource>
      <ShapeSource id="halves" shape={windMap.halves}>
        <SymbolLayer
          id="direction-arrows"
          style={{
            symbolPlacement: 'line',
            symbolSpacing: 70,
            iconImage: 'direction-arrow',
            iconSize: ARROW_SCALE,
            iconOffset: [0, TRACK_STYLE.lineOffset / ARROW_SCALE],
            iconAllowOverlap: true,
          }}
        />
      </ShapeSource>
    </>
  );
}
