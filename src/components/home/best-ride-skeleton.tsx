import { View } from 'react-native';

import { BestRideFrame } from './best-ride-frame';
import { SCENE_HEIGHT, SCENE_WIDTH } from '../route-art/scene-layout';
import { LoadingState } from '../ui/loading-state';

/** About as tall as the card that replaces it, so that the routes below do not move under a tap. */
export function BestRideSkeleton() {
  return (
    <BestRideFrame>
      <View className="justify-center bg-inset" style={{ aspectRatio: SCENE_WIDTH / SCENE_HEIGHT }}>
        <LoadingState label="Finding your best ride…" />
      </View>
      <View className="h-14 bg-divider" />
      <View className="gap-2.5 p-4">
        <View className="h-8 w-3/4 rounded-md bg-inset" />
        <View className="h-4 w-1/2 rounded-md bg-inset" />
        <View className="h-4 rounded-md bg-inset" />
        <View className="h-4 w-2/3 rounded-md bg-inset" />
      </View>
    </BestRideFrame>
  );
}
