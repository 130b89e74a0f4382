import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MARKER_KINDS, type MarkerKind, type WindMap } from '@/domain/wind-map/wind-map';

import { LegendItem, LineLegendItem } from './legend-item';
import { MapMarker } from './map-marker';
import { TRACK_STYLE } from './map-styles';
import { useTheme } from '../ui/use-theme';

const MARKER_LABELS: Record<MarkerKind, string> = {
  start: 'Start',
  turn: 'Turn',
  stop: 'Stop',
  finish: 'Finish',
};

/** Names what `windMap` shows. `children` are further legend items. */
export function MapLegend({ windMap, children }: { windMap: WindMap; children?: ReactNode }) {
  const { colors } = useTheme();
  const markerKinds = MARKER_KINDS.toReversed().filter((kind) =>
    windMap.markers.features.some(({ properties }) => properties.kind === kind),
  );
  return (
    <View aria-hidden className="flex-row flex-wrap gap-x-3 gap-y-1.5 px-4 py-3">
      <LineLegendItem label="Headwind" stroke={colors.headwind} />
      <LineLegendItem label="Tailwind" stroke={colors.tailwind} />
      <LineLegendItem label="Side or calm" stroke={colors.neutralWind} />
      {windMap.crosswinds.features.length > 0 && (
        <LineLegendItem
          label="Strong crosswind"
          stroke={colors.crosswind}
          strokeOpacity={TRACK_STYLE.crosswindOpacity}
          strokeWidth={14}
        />
      )}
      {children}
      {markerKinds.map((kind) => (
        <LegendItem key={kind} label={MARKER_LABELS[kind]}>
          <MapMarker kind={kind} x={0} y={0} />
        </LegendItem>
      ))}
    </View>
  );
}
