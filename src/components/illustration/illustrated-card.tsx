import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RideIllustration, type RideIllustrationProps } from './ride-illustration';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface IllustratedCardProps extends RideIllustrationProps {
  title?: string;
  message?: string;
  children?: ReactNode;
}

export function IllustratedCard({
  title,
  message,
  children,
  ...illustration
}: IllustratedCardProps) {
  return (
    <Card>
      <RideIllustration {...illustration} />
      <View className="gap-2.5 border-t-keyline border-outline p-4">
        {title !== undefined && (
          <Text variant="title" role="heading">
            {title}
          </Text>
        )}
        {message !== undefined && <Text color="muted">{message}</Text>}
        {children}
      </View>
    </Card>
  );
}
