import type { NativeStackNavigationOptions } from 'expo-router';

import { FONT_FAMILIES } from '@/constants/theme';

import { useTheme } from '../ui/use-theme';

export function useStackOptions(): NativeStackNavigationOptions {
  const { colors } = useTheme();
  return {
    contentStyle: { backgroundColor: colors.ground },
    headerBackButtonDisplayMode: 'minimal',
    headerLargeTitleStyle: { fontFamily: FONT_FAMILIES.display },
    headerShadowVisible: false,
    headerTintColor: colors.ink,
    headerTitleStyle: { fontFamily: FONT_FAMILIES.heading, fontSize: 21, fontWeight: '400' },
  };
}
