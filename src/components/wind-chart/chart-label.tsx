import { Text, type TextAnchor } from 'react-native-svg';

import { type ColorName, FONT_FAMILIES } from '@/constants/theme';

import { TITLE_GAP } from './chart-layout';
import { useTheme } from '../ui/use-theme';

interface ChartLabelProps {
  x: number;
  /** Of the baseline. */
  y: number;
  anchor?: TextAnchor;
  color?: ColorName;
  children: string;
}

export function ChartLabel({ x, y, anchor = 'start', color = 'muted', children }: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <Text
      transform={`translate(${x} ${y})`}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={FONT_FAMILIES.heading}
      fontSize={12}
    >
      {children}
    </Text>
  );
}

interface PanelTitleProps {
  left: number;
  top: number;
  children: string;
}

/** Clears the cursor, which rests at `left`. */
export function PanelTitle({ left, top, children }: PanelTitleProps) {
  return (
    <ChartLabel x={left + 5} y={top - TITLE_GAP}>
      {children}
    </ChartLabel>
  );
}

/** A value on a panel's vertical axis. */
export function AxisValue({ left, y, children }: { left: number; y: number; children: string }) {
  return (
    <ChartLabel x={left - 6} y={y + 4} anchor="end">
      {children}
    </ChartLabel>
  );
}
