import { useLocalSearchParams } from 'expo-router';

import { RouteDetailScreen } from '@/components/route-detail/route-detail-screen';
import { RouteInputsGate } from '@/components/route-detail/route-inputs-gate';

export default function RouteDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RouteInputsGate key={id} routeId={id}>
      {(routeInputs) => <RouteDetailScreen routeInputs={routeInputs} />}
    </RouteInputsGate>
  );
}
