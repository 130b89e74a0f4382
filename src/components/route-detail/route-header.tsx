import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';

import { SKY_COLORS } from '@/constants/scene-colors';
import { THEME_COLORS } from '@/constants/theme';
import type { Route } from '@/domain/library/route';
import type { Sky } from '@/domain/ride-scene/classify-sky';
import { useIsOnline } from '@/hooks/network/use-is-online';

import { RenameRouteSheet } from '../routes/rename-route-sheet';
import { IconButton } from '../ui/icon-button';
import { ThemeScope } from '../ui/theme-scope';
import { useTheme } from '../ui/use-theme';

/** Names the route in the native header, which continues the hero's sky when there is one. */
export function RouteHeader({ route, sky }: { route: Route; sky: Sky | null }) {
  const theme = useTheme();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [isRenaming, setIsRenaming] = useState(false);
  // Every sky is dark.
  const scheme = sky ? 'dark' : theme.scheme;
  return (
    <>
      <Stack.Screen
        options={{
          title: route.name,
          headerTitleAlign: 'center',
          headerStyle: { backgroundColor: sky ? SKY_COLORS[sky].sky : theme.colors.ground },
          headerTintColor: THEME_COLORS[scheme].ink,
          // From iOS 26 a swipe anywhere goes back by default, which would capture the chart's drag.
          fullScreenGestureEnabled: false,
          headerRight: () => (
            <ThemeScope scheme={scheme}>
              <IconButton
                icon="edit"
                label="Rename route"
                isDisabled={!isOnline}
                onPress={() => setIsRenaming(true)}
              />
            </ThemeScope>
          ),
        }}
      />
      {isFocused && sky && <StatusBar style="light" />}
      {isRenaming && <RenameRouteSheet route={route} onClose={() => setIsRenaming(false)} />}
    </>
  );
}
