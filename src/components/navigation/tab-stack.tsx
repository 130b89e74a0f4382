import { Stack } from 'expo-router';
import { Platform } from 'react-native';

import { useStackOptions } from './use-stack-options';
import { useTheme } from '../ui/use-theme';

/** From this version iOS fades the content under a header, and a background hides a large title. */
const LIQUID_GLASS_IOS_VERSION = 26;

/** Gives a tab its native large-title header. */
export function TabStack({ title }: { title: string }) {
  const { colors } = useTheme();
  const hasLiquidGlass =
    Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) >= LIQUID_GLASS_IOS_VERSION;
  return (
    <Stack
      screenOptions={{
        ...useStackOptions(),
        headerLargeTitleEnabled: true,
        // A large-title header is transparent by default, so the list would show through its title.
        headerStyle: hasLiquidGlass ? undefined : { backgroundColor: colors.ground },
        title,
      }}
    />
  );
}
