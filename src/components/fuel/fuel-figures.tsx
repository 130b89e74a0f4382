import { View } from 'react-native';

import type { FuelNeed } from '@/domain/fuel/fuel-plan';
import { useUnits } from '@/hooks/units/use-units';
import { formatMovingTime } from '@/utils/route-detail/ride-timing-text';
import { formatFluid } from '@/utils/units/format-measurement';
import { formatNumber } from '@/utils/units/format-number';

import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';

interface FuelFiguresProps {
  title: string;
  need: FuelNeed;
  /** The moving time of the earlier legs. */
  precedingTimeS?: number;
}

export function FuelFigures({ title, need, precedingTimeS }: FuelFiguresProps) {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  // Fixed widths align the columns of all legs.
  const columns = [
    { label: 'Carbs', value: `${formatNumber(need.carbsG)} g`, width: '22%' },
    { label: 'Fluid', value: formatFluid(need.fluidMl, units), width: '26%' },
    { label: 'Sodium', value: `${formatNumber(need.sodiumMg)} mg`, width: '29%' },
    { label: 'Bottles', value: String(need.bottleCount), width: '22%' },
  ] as const;
  return (
    <View accessible className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="subheading">{title}</Text>
        <Text variant="small" color="muted">
          {formatMovingTime(need.movingTimeS, precedingTimeS)} riding
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-y-2">
        {columns.map(({ label, value, width }) => (
          <View key={label} style={{ width: hasLargeText ? '50%' : width }}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.6}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
