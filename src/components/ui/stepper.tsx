import { clamp } from 'es-toolkit';
import { View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { IconButton } from './icon-button';
import { Text } from './text';

interface StepperProps {
  label: string;
  value: number;
  /** `value` as the rider reads it. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, step, onChange }: StepperProps) {
  const changeValueBy = (difference: number) => {
    playSelectionHaptic();
    onChange(clamp(value + difference, min, max));
  };
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="bodyStrong">{label}</Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          isOutlined
          icon="remove"
          label={`Decrease ${label}`}
          isDisabled={value <= min}
          onPress={() => changeValueBy(-step)}
        />
        <Text variant="subheading" aria-live="polite" className="min-w-[88px] text-center">
          {valueText}
        </Text>
        <IconButton
          isOutlined
          icon="add"
          label={`Increase ${label}`}
          isDisabled={value >= max}
          onPress={() => changeValueBy(step)}
        />
      </View>
    </View>
  );
}
