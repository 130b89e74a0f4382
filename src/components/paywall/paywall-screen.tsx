import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  isTrialOffered,
  NO_ENTITLEMENT,
  type SubscriptionPlan,
} from '@/domain/entitlement/entitlement';
import { useEntitlement } from '@/hooks/entitlement/use-entitlement';
import { useServices } from '@/hooks/use-services';
import { describeRenewalTerms, formatPlanPrice } from '@/utils/entitlement/describe-plan';

import { BenefitsCard } from './benefits-card';
import { PlanPicker } from './plan-picker';
import { usePaywallRequest } from './use-paywall-request';
import { LegalLinks } from '../privacy/legal-links';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';
import { IconButton } from '../ui/icon-button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

export function PaywallScreen() {
  const { storeListing } = useServices();
  const { data: entitlement = NO_ENTITLEMENT, isLoadingError, refetch } = useEntitlement();
  const { pendingRequest, sendRequest } = usePaywallRequest();
  const [plan, setPlan] = useState<SubscriptionPlan>('yearly');
  const hasTrial = isTrialOffered(plan, entitlement);

  return (
    <Screen>
      <View className="gap-4">
        <View className="-my-1 flex-row items-center">
          <Text variant="heading" className="flex-1">
            Ridevane
          </Text>
          <Button
            variant="plain"
            label="Restore"
            maxFontSizeMultiplier={1.3}
            isBusy={pendingRequest === 'restore'}
            isDisabled={pendingRequest === plan}
            onPress={() => sendRequest('restore')}
          />
          <IconButton
            isOutlined
            icon="settings"
            label="Settings"
            onPress={() => router.navigate('/settings')}
          />
        </View>
        {isLoadingError && (
          <Banner
            tone="warning"
            message="Couldn’t check your subscription."
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        )}
        {entitlement.state === 'expired' && (
          <Banner
            icon="lock"
            title="Your subscription has ended"
            message="Your routes and settings are still here."
          />
        )}
        <BenefitsCard />
        <PlanPicker
          entitlement={entitlement}
          selectedPlan={plan}
          isDisabled={pendingRequest !== null}
          onSelect={setPlan}
        />
        <View className="gap-2">
          <Button
            label={
              hasTrial ? 'Start free trial' : `Subscribe for ${formatPlanPrice(plan, storeListing)}`
            }
            isBusy={pendingRequest === plan}
            isDisabled={pendingRequest === 'restore'}
            onPress={() => sendRequest(plan)}
          />
          <Text variant="caption" color="muted" className="text-center">
            {describeRenewalTerms(plan, storeListing, { hasTrial })}
          </Text>
          <LegalLinks />
        </View>
      </View>
    </Screen>
  );
}
