import NativeSegmentedControl from '@expo/ui/community/segmented-control';
import { Platform, View } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Text } from './text';
import { useTheme } from './use-theme';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

/** The platform's own segmented control, under a field label. */
export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isDisabled,
}: SegmentedControlProps<Value>) {
  const { colors, scheme } = useTheme();
  return (
    <View className="gap-1.5">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <NativeSegmentedControl
        appearance={scheme}
        enabled={!isDisabled}
        values={options.map((option) => option.label)}
        selectedIndex={options.findIndex((option) => option.value === value)}
        // Material would otherwise take the selected segment's colour from the wallpaper.
        tintColor={Platform.select({ android: colors.warningTint })}
        style={{ minHeight: 44 }}
        onChange={({ nativeEvent }) => {
          const option = options[nativeEvent.selectedSegmentIndex];
          if (!option) return;
          playSelectionHaptic();
          onChange(option.value);
        }}
      />
    </View>
  );
}
