import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { FONT_FAMILIES } from '@/constants/theme';

import headingFont from '../../../assets/fonts/NationalPark-Bold.ttf';
import displayFont from '../../../assets/fonts/NationalPark-ExtraBold.ttf';
import { ThemeScope } from '../ui/theme-scope';
import { ToastHost } from '../ui/toast';
import { useTheme } from '../ui/use-theme';

const FONT_ASSETS = { [FONT_FAMILIES.heading]: headingFont, [FONT_FAMILIES.display]: displayFont };

/** Provides fonts, theme, gestures, status bar and toasts to every screen. */
export function AppFrame({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const { scheme, colors } = useTheme();
  if (!areFontsLoaded && !fontError) return null;

  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationColors = {
    ...baseTheme.colors,
    background: colors.ground,
    card: colors.ground,
    primary: colors.ink,
    text: colors.ink,
  };
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={{ ...baseTheme, colors: navigationColors }}>
        <ThemeScope className="flex-1 bg-ground">
          <StatusBar />
          {children}
          <ToastHost />
        </ThemeScope>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
