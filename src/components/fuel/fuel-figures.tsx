import { View } from 'react-native';

import type { FuelNeed } from '@/domain/fuel/fuel-plan';
import { useUnits } from '@/hooks/units/use-units';
import { formatDuration } from '@/utils/format-time';
import { formatFluid } from '@/utils/units/format-measurement';
import { formatNumber } from '@/utils/units/format-number';

import { Text } from '../ui/text';

export function FuelFigures({ title, need }: { title: string; need: FuelNeed }) {
  const units = useUnits();
  const figures = {
    Carbs: `${formatNumber(need.carbsG)} g`,
    Fluid: formatFluid(need.fluidMl, units),
    Sodium: `${formatNumber(need.sodiumMg)} mg`,
    Bottles: String(need.bottleCount),
  };
  return (
    <View accessible className="gap-2 px-4 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="small" color="muted">
          {formatDuration(need.movingTimeS)} riding
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
        {Object.entries(figures).map(([label, value]) => (
          <View key={label}>
            <Text variant="label" color="muted">
              {label}
            </Text>
            <Text variant="subheading">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}
