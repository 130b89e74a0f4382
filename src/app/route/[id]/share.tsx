import { useLocalSearchParams } from 'expo-router';

import { RouteInputsGate } from '@/components/route-detail/route-inputs-gate';
import { ShareScreen } from '@/components/share/share-screen';

export default function ShareRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RouteInputsGate routeId={id}>
      {(routeInputs) => <ShareScreen routeInputs={routeInputs} />}
    </RouteInputsGate>
  );
}
