import { useState } from 'react';
import { View } from 'react-native';

import type { WindMap } from '@/domain/wind-map/wind-map';
import { useServices } from '@/hooks/use-services';

import { FullScreenMap } from './full-screen-map';
import { IconButton } from '../ui/icon-button';

export function InlineMap({ windMap }: { windMap: WindMap }) {
  const { RouteMap } = useServices();
  const [isFullScreen, setIsFullScreen] = useState(false);
  return (
    <View className="h-[260px] bg-inset">
      <RouteMap windMap={windMap} />
      <View className="absolute right-2 top-2">
        <IconButton
          isOutlined
          icon="fullScreen"
          label="Open the wind map full screen"
          onPress={() => setIsFullScreen(true)}
        />
      </View>
      {isFullScreen && <FullScreenMap windMap={windMap} onClose={() => setIsFullScreen(false)} />}
    </View>
  );
}
