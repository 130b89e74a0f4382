import { View } from 'react-native';

import { classifyWind } from '@/domain/forecast/wind';
import type { HalfWind, Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { describeHalfWind, getHalfLabels } from '@/utils/verdict/wind-text';

import { getWindTextColor } from './wind-text-color';
import { WIND_COLOR_NAMES } from '../map/map-styles';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';
import { useTheme } from '../ui/use-theme';

/** Arrows are as the rider sees them, with the road ahead at the top. */
const WIND_ICONS: Record<HalfWind['kind'], { name: IconName; rotate: string }> = {
  tailwind: { name: 'arrow', rotate: '0deg' },
  headwind: { name: 'arrow', rotate: '180deg' },
  crosswind: { name: 'reverse', rotate: '0deg' },
  mixed: { name: 'wind', rotate: '0deg' },
  calm: { name: 'remove', rotate: '0deg' },
};

function HalfWindCell({ half, wind }: { half: string; wind: HalfWind }) {
  const { colors } = useTheme();
  const { speed, label } = describeHalfWind(wind, useUnits());
  const { name, rotate } = WIND_ICONS[wind.kind];
  const backgroundColor = colors[WIND_COLOR_NAMES[classifyWind(wind.tailwindMs)]];
  return (
    <View
      accessible
      aria-label={`${half}: ${label}, ${speed}`}
      className="flex-1 flex-row items-center gap-2.5 py-2 pl-4 pr-1"
    >
      <View
        className="size-8 items-center justify-center rounded-full"
        style={{ backgroundColor, transform: [{ rotate }] }}
      >
        <Icon name={name} color="card" />
      </View>
      <View className="flex-1">
        <Text variant="label" color="muted">
          {half}
        </Text>
        <Text variant="subheading" color={getWindTextColor(wind)}>
          {label}
        </Text>
        <Text variant="smallStrong">{speed}</Text>
      </View>
    </View>
  );
}

/** The wind on the way out beside the wind on the way back. */
export function WindSummary({ verdict }: { verdict: Verdict }) {
  const labels = getHalfLabels(verdict.loop);
  return (
    <View className="flex-row border-t border-divider">
      <HalfWindCell half={labels.out} wind={verdict.windOut} />
      <View className="w-px bg-divider" />
      <HalfWindCell half={labels.back} wind={verdict.windBack} />
    </View>
  );
}
