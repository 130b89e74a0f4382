import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../ui/card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

export function BestRideFrame({ progress, children }: { progress?: string; children: ReactNode }) {
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-1.5 border-b-keyline border-outline bg-accent px-4 py-2">
        <Icon name="best" size={16} color="onInk" />
        <Text variant="label" color="onInk" role="heading" className="grow">
          Best ride this week
        </Text>
        {progress !== undefined && (
          <Text variant="caption" color="onInk">
            {progress}
          </Text>
        )}
      </View>
      {children}
    </Card>
  );
}
