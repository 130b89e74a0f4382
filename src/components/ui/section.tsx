import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface SectionProps {
  title: string;
  /** A control at the right of the title. */
  action?: ReactNode;
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, action, footnote, children }: SectionProps) {
  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
      {footnote !== undefined && (
        <Text variant="small" color="muted">
          {footnote}
        </Text>
      )}
    </View>
  );
}
