import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { Sky } from '@/domain/ride-scene/classify-sky';

import { IllustratedCard } from '../illustration/illustrated-card';

interface FallbackPageProps {
  sky: Sky;
  title: string;
  message: string;
  /** The button that leads on from here. */
  children: ReactNode;
}

/** Needs no navigator, so it also renders when the navigator itself has failed. */
export function FallbackPage({ sky, title, message, children }: FallbackPageProps) {
  return (
    <SafeAreaView style={{ flex: 1 }}>
      <ScrollView contentContainerClassName="grow justify-center gap-5 p-4">
        <IllustratedCard title={title} message={message} sky={sky} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
