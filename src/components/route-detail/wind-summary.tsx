import { clsx } from 'clsx';
import { View } from 'react-native';

import type { StretchWind, Verdict } from '@/domain/verdict/verdict';
import { useUnits } from '@/hooks/units/use-units';
import { describeStretchWind, getHalfLabels } from '@/utils/verdict/wind-text';

import { getWindColor } from './wind-color';
import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';
import { useHasLargeText } from '../ui/use-has-large-text';
import { useTheme } from '../ui/use-theme';

/** Arrows are as the rider sees them, with the road ahead at the top. */
const WIND_ICONS: Record<StretchWind['kind'], { name: IconName; rotate: string }> = {
  tailwind: { name: 'arrow', rotate: '0deg' },
  headwind: { name: 'arrow', rotate: '180deg' },
  crosswind: { name: 'reverse', rotate: '0deg' },
  mixed: { name: 'wind', rotate: '0deg' },
  calm: { name: 'remove', rotate: '0deg' },
};

interface HalfWindCellProps {
  half: string;
  wind: StretchWind;
  isStacked: boolean;
}

function HalfWindCell({ half, wind, isStacked }: HalfWindCellProps) {
  const { colors } = useTheme();
  const { speed, label } = describeStretchWind(wind, useUnits());
  const { name, rotate } = WIND_ICONS[wind.kind];
  const backgroundColor = colors[getWindColor(wind, 'neutralWind')];
  return (
    <View
      accessible
      aria-label={`${half}: ${label}, ${speed}`}
      className={clsx('flex-row items-center gap-2.5 py-2 pl-4 pr-1', !isStacked && 'flex-1')}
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
        <Text variant="subheading" color={getWindColor(wind)}>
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
  const isStacked = useHasLargeText();
  return (
    <View className={clsx('border-t border-divider', !isStacked && 'flex-row')}>
      <HalfWindCell half={labels.out} wind={verdict.windOut} isStacked={isStacked} />
      <View className={clsx('bg-divider', isStacked ? 'h-px' : 'w-px')} />
      <HalfWindCell half={labels.back} wind={verdict.windBack} isStacked={isStacked} />
    </View>
  );
}
