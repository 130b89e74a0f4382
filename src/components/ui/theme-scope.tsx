import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

import { type ColorScheme, ColorSchemeContext, useTheme } from './use-theme';

interface ThemeScopeProps {
  /** Overrides the phone's setting for everything inside. */
  scheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Defines the variables behind the colour classes. */
export function ThemeScope({ scheme, className, children }: ThemeScopeProps) {
  const inheritedScheme = useTheme().scheme;
  const activeScheme = scheme ?? inheritedScheme;
  return (
    <ColorSchemeContext value={activeScheme}>
      <View className={className} style={vars(THEME_COLORS[activeScheme])}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
