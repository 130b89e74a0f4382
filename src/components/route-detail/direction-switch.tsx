import type { Route } from '@/domain/library/route';
import type { DirectionAdvantage } from '@/domain/verdict/compare-directions';
import { useUpdateRoute } from '@/hooks/routes/use-update-route';
import { describeDirectionAdvantage } from '@/utils/verdict/direction-text';

import { Card } from '../ui/card';
import { SwitchRow } from '../ui/switch-row';
import { showToast } from '../ui/toast';

interface DirectionSwitchProps {
  route: Route;
  advantage: DirectionAdvantage | null;
}

function showSaveError() {
  showToast({ tone: 'danger', message: 'Couldn’t save the direction. Try again.' });
}

/** Shown only when the other way round is clearly better, or the route is already reversed. */
export function DirectionSwitch({ route, advantage }: DirectionSwitchProps) {
  const { mutate, isPending, variables } = useUpdateRoute(route.id);
  if (!advantage && !route.isReversed) return null;
  return (
    <Card>
      <SwitchRow
        icon="reverse"
        title="Ride it in reverse"
        subtitle={
          advantage
            ? describeDirectionAdvantage(advantage)
            : 'This forecast is for the loop in reverse.'
        }
        value={isPending ? variables.isReversed === true : route.isReversed}
        onChange={(isReversed) => mutate({ isReversed }, { onError: showSaveError })}
      />
    </Card>
  );
}
