import { ActivityIndicator, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './use-theme';

export function LoadingState({ label }: { label: string }) {
  const { colors } = useTheme();
  return (
    <View accessible aria-busy aria-label={label} className="items-center gap-3 px-4 py-12">
      <ActivityIndicator size="large" color={colors.ink} />
      <Text color="muted" className="text-center">
        {label}
      </Text>
    </View>
  );
}
