import { View } from 'react-native';

import { SCENE_COLORS, SKY_COLORS } from '@/constants/scene-colors';
import type { Route } from '@/domain/library/route';
import type { RideScene } from '@/domain/ride-scene/build-ride-scene';
import { useUnits } from '@/hooks/units/use-units';
import { describeRouteSize } from '@/utils/describe-route-size';

import { RideHero } from '../route-art/ride-hero';
import { Text } from '../ui/text';

/** The poster, drawn over the page's margins and under the top of the next card. */
export function RouteHero({ route, scene }: { route: Route; scene: RideScene }) {
  const units = useUnits();
  const skyStyle = { backgroundColor: SKY_COLORS[scene.sky].sky };
  return (
    <View className="-mx-4 -mb-7 -mt-3 border-b-keyline border-onInk" style={skyStyle}>
      {/* Fills the gap that an overscroll opens under the header. */}
      <View className="absolute inset-x-0 bottom-full h-[600px]" style={skyStyle} />
      <Text variant="smallStrong" className="text-center" style={{ color: SCENE_COLORS.paper }}>
        {describeRouteSize(route, units)}
      </Text>
      <RideHero scene={scene} />
    </View>
  );
}
