import { clsx } from 'clsx';
import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FONT_FAMILIES } from '@/constants/theme';
import { useAccess } from '@/hooks/entitlement/use-access';

import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { useTheme } from '../ui/use-theme';

const TAB_BAR_HEIGHT = 58;

function createTabOptions(title: string, icon: IconName) {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }: { focused: boolean }) => (
      <View
        className={clsx(
          'h-7 w-14 items-center justify-center rounded-full',
          focused ? 'bg-ink' : 'bg-card',
        )}
      >
        <Icon name={icon} color={focused ? 'ground' : 'muted'} />
      </View>
    ),
  };
}

/** A protected path falls back to the first available tab: Home, or the paywall while locked. */
export function TabNavigator() {
  const isUnlocked = useAccess() === 'unlocked';
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.ink,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.heading, fontSize: 13, fontWeight: '400' },
        tabBarStyle: {
          backgroundColor: colors.card,
          borderTopColor: colors.outline,
          borderTopWidth: 1.5,
          height: TAB_BAR_HEIGHT + insets.bottom,
        },
      }}
    >
      <Tabs.Protected guard={isUnlocked}>
        <Tabs.Screen name="(home)" options={createTabOptions('Home', 'home')} />
        <Tabs.Screen name="routes" options={createTabOptions('Routes', 'route')} />
      </Tabs.Protected>
      <Tabs.Protected guard={!isUnlocked}>
        <Tabs.Screen
          name="paywall"
          options={{ ...createTabOptions('Subscribe', 'lock'), tabBarStyle: { display: 'none' } }}
        />
      </Tabs.Protected>
      <Tabs.Screen name="settings" options={createTabOptions('Settings', 'settings')} />
    </Tabs>
  );
}
