import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line, type LineProps } from 'react-native-svg';

import { Text } from '../ui/text';

/** `children` are SVG elements centred on the origin. */
export function LegendItem({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1">
      <Svg width={16} height={16} viewBox="-9 -9 18 18">
        {children}
      </Svg>
      <Text variant="caption" color="muted">
        {label}
      </Text>
    </View>
  );
}

export function LineLegendItem({ label, ...lineProps }: LineProps & { label: string }) {
  return (
    <LegendItem label={label}>
      <Line x1={-9} x2={9} strokeWidth={6} {...lineProps} />
    </LegendItem>
  );
}
