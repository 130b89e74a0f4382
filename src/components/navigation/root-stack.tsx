import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import type { Access } from '@/hooks/entitlement/use-access';

import { useStackOptions } from './use-stack-options';

/** A screen outside its guard does not exist, so no button, link or shared file can open it. */
export function RootStack({ access }: { access: Access }) {
  useEffect(() => {
    hideSplashScreen();
  }, []);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={access === 'onboarding'}>
        <Stack.Screen name="onboarding" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={access !== 'onboarding'}>
        <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Ridevane' }} />
        <Stack.Screen name="profile" options={{ title: 'Rider profile' }} />
        <Stack.Screen name="riding-hours" options={{ title: 'Riding hours' }} />
        <Stack.Screen name="connections" options={{ title: 'Connections' }} />
        <Stack.Screen name="privacy" options={{ title: 'Privacy' }} />
        <Stack.Screen name="attribution" options={{ title: 'Data attribution' }} />
        <Stack.Screen name="+not-found" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={access === 'unlocked'}>
        <Stack.Screen name="import" options={{ title: 'Import' }} />
        <Stack.Screen name="route/[id]/index" options={{ title: 'Route' }} />
        <Stack.Screen name="route/[id]/heatmap" options={{ title: 'Heatmap' }} />
        <Stack.Screen name="route/[id]/replay" options={{ title: 'Pacing' }} />
        <Stack.Screen name="route/[id]/share" options={{ title: 'Share' }} />
        <Stack.Screen name="learn-pace" options={{ title: 'Learn from my rides' }} />
      </Stack.Protected>
    </Stack>
  );
}
