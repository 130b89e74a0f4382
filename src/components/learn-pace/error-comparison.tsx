import { clsx } from 'clsx';
import { View } from 'react-native';

import type { Calibration } from '@/domain/calibration/calibrate-profile';
import { formatTimeError } from '@/utils/calibration/pace-text';

import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface ErrorFigureProps {
  label: string;
  error: number;
  isHighlighted?: boolean;
}

function ErrorFigure({ label, error, isHighlighted }: ErrorFigureProps) {
  const value = formatTimeError(error);
  return (
    <View
      accessible
      aria-label={`${label}: ${value} off`}
      className={clsx('flex-1 p-4', isHighlighted && 'bg-good')}
    >
      <Text variant="label" color={isHighlighted ? 'onInk' : 'muted'}>
        {label}
      </Text>
      <Text
        variant="display"
        color={isHighlighted ? 'onInk' : 'ink'}
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {value}
      </Text>
    </View>
  );
}

export function ErrorComparison({ calibration }: { calibration: Calibration }) {
  const { errorBefore, errorAfter } = calibration;
  return (
    <Card>
      <View className="flex-row border-b-keyline border-outline">
        <ErrorFigure label="Before learning" error={errorBefore} />
        <View className="border-l-keyline border-outline" />
        <ErrorFigure
          label="After learning"
          error={errorAfter}
          isHighlighted={errorAfter < errorBefore}
        />
      </View>
      <Text variant="small" color="muted" className="px-4 py-3">
        The gap between the predicted time, in still air, and your moving time on the rides below.
        Expect a larger gap on a new ride.
      </Text>
    </Card>
  );
}
