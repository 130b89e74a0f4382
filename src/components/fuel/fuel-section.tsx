import { View } from 'react-native';

import { BOTTLE_CAGE_COUNT, BOTTLE_ML, type FuelPlan } from '@/domain/fuel/fuel-plan';
import type { Units } from '@/domain/units/units';
import { useUnits } from '@/hooks/units/use-units';
import { formatDuration } from '@/utils/format-time';
import {
  formatDistance,
  formatDistanceMarker,
  formatFluid,
} from '@/utils/units/format-measurement';

import { FuelFigures } from './fuel-figures';
import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function describeBottles({ carriedBottleCount, bottleCageRangeM }: FuelPlan, units: Units) {
  const size = `${formatFluid(BOTTLE_ML, units)} each.`;
  if (carriedBottleCount <= BOTTLE_CAGE_COUNT) return size;
  return `${size} With two bottle cages, plan a refill about every ${formatDistance(bottleCageRangeM, units)}.`;
}

export function FuelSection({ plan }: { plan: FuelPlan }) {
  const units = useUnits();
  const { legs, total, carriedBottleCount } = plan;
  return (
    <Section title="Food and drink" footnote="This is a guide, not medical advice.">
      <ListGroup>
        <ListRow
          icon="water"
          title={`Bottles to carry: ${carriedBottleCount}`}
          subtitle={describeBottles(plan, units)}
        />
        {legs.length > 1 &&
          legs.map((leg, index) => (
            <View key={leg.toM}>
              <FuelFigures
                title={`Leg ${index + 1}, to ${formatDistanceMarker(leg.toM, units)}`}
                need={leg}
              />
              {leg.refillDurationS !== null && (
                <View className="flex-row items-center gap-2 bg-inset px-4 py-2">
                  <Icon name="stop" size={16} />
                  <Text variant="smallStrong" className="flex-1">
                    Refill at {formatDistanceMarker(leg.toM, units)}
                  </Text>
                  <Text variant="small" color="muted">
                    {formatDuration(leg.refillDurationS)} stop
                  </Text>
                </View>
              )}
            </View>
          ))}
        <FuelFigures title="Whole ride" need={total} />
      </ListGroup>
    </Section>
  );
}
