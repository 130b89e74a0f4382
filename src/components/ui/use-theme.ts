import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { THEME_COLORS } from '@/constants/theme';

export type ColorScheme = keyof typeof THEME_COLORS;

export const ColorSchemeContext = createContext<ColorScheme | null>(null);

/** Theme values for what a class name cannot style, such as SVG and navigation options. */
export function useTheme() {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = use(ColorSchemeContext) ?? deviceScheme;
  const colors = THEME_COLORS[scheme];
  return { scheme, colors, offsetShadow: { boxShadow: `2px 2px 0 ${colors.outline}` } };
}
