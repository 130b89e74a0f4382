import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { useStackOptions } from './use-stack-options';

export function RootNavigator() {
  useEffect(hideSplashScreen, []);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false, title: 'Ridevane' }} />
      <Stack.Screen name="import" options={{ title: 'Import' }} />
      <Stack.Screen name="route/[id]/index" options={{ title: 'Route' }} />
      <Stack.Screen name="route/[id]/heatmap" options={{ title: 'Heatmap' }} />
      <Stack.Screen name="route/[id]/replay" options={{ title: 'Pacing' }} />
      <Stack.Screen name="route/[id]/share" options={{ title: 'Share' }} />
      <Stack.Screen name="learn-pace" options={{ title: 'Learn from my rides' }} />
      <Stack.Screen name="connections" options={{ title: 'Connections' }} />
    </Stack>
  );
}
