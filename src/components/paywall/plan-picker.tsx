import { View } from 'react-native';

import {
  type Entitlement,
  isTrialOffered,
  type SubscriptionPlan,
  TRIAL_DAYS,
} from '@/domain/entitlement/entitlement';
import { useServices } from '@/hooks/use-services';
import {
  formatPlanPrice,
  formatYearlyPricePerWeek,
  PLAN_NAMES,
} from '@/utils/entitlement/describe-plan';

import { ListGroup } from '../ui/list-group';
import { RadioRow } from '../ui/radio-row';
import { Text } from '../ui/text';

const PLANS = ['yearly', 'weekly'] as const;

interface PlanPickerProps {
  entitlement: Entitlement;
  selectedPlan: SubscriptionPlan;
  isDisabled: boolean;
  onSelect: (plan: SubscriptionPlan) => void;
}

export function PlanPicker({ entitlement, selectedPlan, isDisabled, onSelect }: PlanPickerProps) {
  const { storeListing } = useServices();
  return (
    <View role="radiogroup" aria-label="Plan">
      <ListGroup>
        {PLANS.map((plan) => (
          <RadioRow
            key={plan}
            isSelected={plan === selectedPlan}
            isDisabled={isDisabled}
            onSelect={() => onSelect(plan)}
          >
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <Text variant="subheading">{PLAN_NAMES[plan]}</Text>
              {isTrialOffered(plan, entitlement) && (
                <View className="rounded-full border-keyline border-onInk bg-good px-2 py-0.5">
                  <Text variant="label" color="onInk">
                    {TRIAL_DAYS}-day free trial
                  </Text>
                </View>
              )}
            </View>
            <Text variant="bodyStrong">
              {formatPlanPrice(plan, storeListing)}
              {plan === 'yearly' && (
                <Text
                  variant="small"
                  color="muted"
                  className="font-normal"
                >{` (${formatYearlyPricePerWeek(storeListing)})`}</Text>
              )}
            </Text>
          </RadioRow>
        ))}
      </ListGroup>
    </View>
  );
}
