import { useLocalSearchParams } from 'expo-router';

import { ReplayPickerScreen } from '@/components/replay/replay-picker-screen';
import { RouteInputsGate } from '@/components/route-detail/route-inputs-gate';

export default function ReplayPickerRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <RouteInputsGate key={id} routeId={id}>
      {(routeInputs) => <ReplayPickerScreen routeInputs={routeInputs} />}
    </RouteInputsGate>
  );
}
