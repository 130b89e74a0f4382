import { Circle } from 'react-native-svg';

import type { PlanePoint } from '@/domain/route/projection';

import { MARKER_STYLES } from './map-styles';
import { useTheme } from '../ui/use-theme';

/** A map marker as an SVG element. */
export function MapMarker({ kind, x, y }: PlanePoint & { kind: keyof typeof MARKER_STYLES }) {
  const { colors } = useTheme();
  const { radius, fill, stroke, ...style } = MARKER_STYLES[kind];
  return <Circle cx={x} cy={y} r={radius} fill={colors[fill]} stroke={colors[stroke]} {...style} />;
}
