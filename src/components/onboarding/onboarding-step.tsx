import { clsx } from 'clsx';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StepButtons, type StepButtonsProps } from './step-buttons';
import { IllustratedCard } from '../illustration/illustrated-card';
import type { RideIllustrationProps } from '../illustration/ride-illustration';
import { Screen } from '../ui/screen';
import { Text } from '../ui/text';

const STEP_COUNT = 3;

interface OnboardingStepProps extends RideIllustrationProps, StepButtonsProps {
  stepNumber: number;
  title: string;
  message: string;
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
      <IllustratedCard title={title} message={message} {...illustration} />
      {children}
      <StepButtons isBusy={isBusy} onBack={onBack} onContinue={onContinue} />
    </Screen>
  );
}
