import { View } from 'react-native';

import { SCENE_COLORS } from '@/constants/scene-colors';
import { classifyWind } from '@/domain/forecast/wind';
import type { RouteDetail } from '@/domain/route-detail/compute-route-detail';
import { useUnits } from '@/hooks/units/use-units';
import { formatDistance } from '@/utils/units/format-measurement';

import { LineLegendItem } from '../map/legend-item';
import { RideHero } from '../route-art/ride-hero';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

/** The wind by distance, under the ride's sky. It shows neither the route's shape nor its hills. */
export function PosterWindStrip({
  detail: { scene, chartSamples, verdict },
}: {
  detail: RouteDetail;
}) {
  const units = useUnits();
  return (
    <View>
      <View aria-hidden>
        <RideHero scene={{ ...scene, halves: [], elevationsM: [] }} />
      </View>
      <Card
        accessible
        role="img"
        aria-label="Wind by distance"
        className="absolute left-[31%] right-3 top-[22%] gap-1 px-2.5 py-2"
      >
        <View className="flex-row flex-wrap gap-x-3">
          <LineLegendItem label="Headwind" stroke={SCENE_COLORS.headwind} />
          <LineLegendItem label="Tailwind" stroke={SCENE_COLORS.tailwind} />
        </View>
        <View className="h-9 overflow-hidden rounded-md border-keyline border-outline">
          {/* Each bar runs under the next, which leaves no seams. */}
          {chartSamples.map(({ distanceM, wind }, index) => (
            <View
              key={index}
              className="absolute inset-y-0 right-0"
              style={{
                left: `${(100 * distanceM) / verdict.distanceM}%`,
                backgroundColor: SCENE_COLORS[classifyWind(wind.tailwindMs)],
              }}
            />
          ))}
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption">Start</Text>
          <Text variant="caption">{formatDistance(verdict.distanceM / 2, units)}</Text>
          <Text variant="caption">{formatDistance(verdict.distanceM, units)}</Text>
        </View>
      </Card>
    </View>
  );
}
