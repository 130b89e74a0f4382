import { useEffect, useState } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { Button } from '../ui/button';

export const DOUBLE_TAP_MILLISECONDS = 350;

export interface StepButtonsProps {
  isBusy?: boolean;
  onBack?: () => void;
  onContinue: () => void;
}

export function StepButtons({ isBusy, onBack, onContinue }: StepButtonsProps) {
  // These buttons appear where the previous step's were, so a double tap would skip this step.
  const [acceptsTaps, setAcceptsTaps] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setAcceptsTaps(true), DOUBLE_TAP_MILLISECONDS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android' || !onBack) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <View className="flex-row gap-3" style={{ pointerEvents: acceptsTaps ? 'auto' : 'none' }}>
      {onBack && <Button variant="secondary" label="Back" className="flex-1" onPress={onBack} />}
      <Button label="Continue" className="flex-[2]" isBusy={isBusy} onPress={onContinue} />
    </View>
  );
}
