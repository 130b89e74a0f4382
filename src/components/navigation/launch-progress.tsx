import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';

import { LoadingState } from '../ui/loading-state';

const MAX_SPLASH_MILLISECONDS = 1500;

/** Stays behind the splash screen unless the store is slow to answer. */
export function LaunchProgress() {
  useEffect(() => {
    const timer = setTimeout(hideSplashScreen, MAX_SPLASH_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View className="flex-1 justify-center">
      <LoadingState label="Checking your subscription…" />
    </View>
  );
}
