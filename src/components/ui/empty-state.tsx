import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons that lead on from here. */
  children?: ReactNode;
}

/** Stands in for content that is absent or failed to load, and says what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <Card className="gap-3 p-6">
      <View className="size-16 items-center justify-center self-center rounded-full border-keyline border-onInk bg-fair">
        <Icon name={icon} size={30} color="onInk" />
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="pb-1 text-center">
        {message}
      </Text>
      {children}
    </Card>
  );
}
