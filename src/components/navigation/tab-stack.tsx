import { Stack } from 'expo-router';

import { useStackOptions } from './use-stack-options';

/** Gives a tab its native large-title header. */
export function TabStack({ title }: { title: string }) {
  return <Stack screenOptions={{ ...useStackOptions(), headerLargeTitleEnabled: true, title }} />;
}
