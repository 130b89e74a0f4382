import { sumBy } from 'es-toolkit';
import { View } from 'react-native';

import { type FuelPlan, MIN_WATER_STOP_DURATION_S } from '@/domain/fuel/fuel-plan';
import { useUnits } from '@/hooks/units/use-units';
import { describeBottles } from '@/utils/route-detail/bottle-text';
import { formatDistanceMarker } from '@/utils/units/format-measurement';

import { FuelFigures } from './fuel-figures';
import { Icon } from '../ui/icon';
import { ListGroup } from '../ui/list-group';
import { ListRow } from '../ui/list-row';
import { Section } from '../ui/section';
import { Text } from '../ui/text';

function RefillRow({ atM, durationS }: { atM: number; durationS: number }) {
  const units = useUnits();
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 bg-inset px-4 py-2">
      <Icon name="stop" size={16} />
      <Text variant="smallStrong" className="grow">
        Refill at {formatDistanceMarker(atM, units)}
      </Text>
      {durationS < MIN_WATER_STOP_DURATION_S && (
        <Text variant="small" color="muted">
          If there’s a tap
        </Text>
      )}
    </View>
  );
}

export function FuelSection({ plan }: { plan: FuelPlan }) {
  const units = useUnits();
  const { legs, total } = plan;
  return (
    <Section title="Food and drink" footnote="This is a guide, not medical advice.">
      <ListGroup>
        <ListRow icon="water" {...describeBottles(plan, units)} />
        {legs.length > 1 &&
          legs.map((leg, index) => (
            <View key={leg.toM}>
              <FuelFigures
                title={`Leg ${index + 1}, to ${formatDistanceMarker(leg.toM, units)}`}
                need={leg}
                precedingTimeS={sumBy(legs.slice(0, index), ({ movingTimeS }) => movingTimeS)}
              />
              {leg.refillDurationS !== null && (
                <RefillRow atM={leg.toM} durationS={leg.refillDurationS} />
              )}
            </View>
          ))}
        <FuelFigures title="Whole ride" need={total} />
      </ListGroup>
    </Section>
  );
}
