import { range } from 'es-toolkit';
import { View } from 'react-native';

import type { Recording } from '@/domain/ride/recording';
import { getPointAtDistance } from '@/domain/route/point-at-distance';
import type { RouteGeometry } from '@/domain/route/route-geometry';
import { useUnits } from '@/hooks/units/use-units';
import { formatDuration, formatFullDate } from '@/utils/format-time';
import { ROUTE_SHAPE_LABELS } from '@/utils/import/route-shape-labels';
import { formatDistance, formatElevation } from '@/utils/units/format-measurement';

import { ElevationProfile } from './elevation-profile';
import { RouteOutline } from '../route-art/route-outline';
import { Card } from '../ui/card';
import { Figure } from '../ui/figure';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const DRAWN_EDGE_COUNT = 300;

interface RoutePreviewCardProps {
  geometry: RouteGeometry;
  recording: Recording | null;
}

export function RoutePreviewCard({ geometry, recording }: RoutePreviewCardProps) {
  const units = useUnits();
  const { distanceM, ascentM, loop, timeZone } = geometry;
  const points = range(DRAWN_EDGE_COUNT + 1).map((index) =>
    getPointAtDistance(geometry.points, (distanceM * index) / DRAWN_EDGE_COUNT),
  );
  return (
    <Card>
      <View className="border-b-keyline border-outline bg-inset">
        <View className="items-center py-3">
          <RouteOutline positions={points} width={280} height={170} strokeWidth={3.5} />
        </View>
        {ascentM !== null && (
          <ElevationProfile elevationsM={points.map((point) => point.elevationM ?? 0)} />
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-2 px-4 py-3">
        <Figure label="Distance" value={formatDistance(distanceM, units)} />
        {ascentM !== null && <Figure label="Ascent" value={formatElevation(ascentM, units)} />}
        <Figure label="Shape" value={ROUTE_SHAPE_LABELS[loop]} />
      </View>
      {recording && (
        <View className="flex-row items-center gap-2 border-t border-divider px-4 py-3">
          <Icon name="replay" size={18} color="muted" />
          <Text variant="small" color="muted" className="flex-1">
            Ridden on {formatFullDate(recording.startedAt, timeZone)} in{' '}
            {formatDuration(recording.elapsedTimeS)}
          </Text>
        </View>
      )}
    </Card>
  );
}
