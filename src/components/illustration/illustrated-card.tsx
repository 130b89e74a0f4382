import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RideIllustration, type RideIllustrationProps } from './ride-illustration';
import { Card } from '../ui/card';

export function IllustratedCard({
  children,
  ...illustration
}: RideIllustrationProps & { children: ReactNode }) {
  return (
    <Card>
      <RideIllustration {...illustration} />
      <View className="gap-2.5 border-t-keyline border-outline p-4">{children}</View>
    </Card>
  );
}
