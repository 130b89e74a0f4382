import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import { type ReactNode, useEffect } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { IllustratedCard } from '../illustration/illustrated-card';
import type { RideIllustrationProps } from '../illustration/ride-illustration';
import { Button } from '../ui/button';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const STEP_COUNT = 3;

interface OnboardingStepProps extends RideIllustrationProps {
  stepNumber: number;
  title: string;
  message: string;
  isBusy?: boolean;
  onBack?: () => void;
  onContinue: () => void;
  children: ReactNode;
}

export function OnboardingStep({
  stepNumber,
  title,
  message,
  isBusy,
  onBack,
  onContinue,
  children,
  ...illustration
}: OnboardingStepProps) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <Screen>
      <View className="flex-row items-center justify-between">
        <Text variant="heading">Ridevane</Text>
        <View
          accessible
          aria-label={`Step ${stepNumber} of ${STEP_COUNT}`}
          className="flex-row gap-1.5"
        >
          {range(STEP_COUNT).map((index) => (
            <View
              key={index}
              className={clsx(
                'h-2.5 w-7 rounded-full border-keyline border-ink',
                index < stepNumber ? 'bg-ink' : 'bg-ground',
              )}
            />
          ))}
        </View>
      </View>
      <IllustratedCard {...illustration}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        <Text color="muted">{message}</Text>
      </IllustratedCard>
      {children}
      <View className="flex-row gap-3">
        {onBack && <Button variant="secondary" label="Back" className="flex-1" onPress={onBack} />}
        <Button label="Continue" className="flex-[2]" isBusy={isBusy} onPress={onContinue} />
      </View>
    </Screen>
  );
}
