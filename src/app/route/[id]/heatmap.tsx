import { useLocalSearchParams } from 'expo-router';

import { WeekHeatmap } from '@/components/heatmap/week-heatmap';
import { RouteInputsGate } from '@/components/route-detail/route-inputs-gate';

export default function HeatmapRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RouteInputsGate routeId={id}>
      {(routeInputs) => <WeekHeatmap routeInputs={routeInputs} />}
    </RouteInputsGate>
  );
}
