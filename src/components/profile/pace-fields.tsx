import { View } from 'react-native';

import { formatSpeedKmh } from '@/utils/units/format-measurement';

import { NumberField } from './number-field';
import type { ProfileFieldProps } from './use-profile-form';
import { Text } from '../ui/text';

const RELAXED_SPEED_KMH = 22;
const FAST_SPEED_KMH = 32;

export function PaceFields(props: ProfileFieldProps) {
  return (
    <View className="gap-4">
      <View className="flex-row gap-3">
        <View className="flex-1">
          <NumberField name="riderWeight" label="Your weight" {...props} />
        </View>
        <View className="flex-1">
          <NumberField name="bikeWeight" label="Bike and bags" {...props} />
        </View>
      </View>
      <View className="gap-1.5">
        <NumberField name="flatSpeed" label="Speed on the flat" {...props} />
        <Text variant="small" color="muted">
          In still air, {formatSpeedKmh(RELAXED_SPEED_KMH, props.units)} is relaxed,{' '}
          {formatSpeedKmh(FAST_SPEED_KMH, props.units)} is fast.
        </Text>
      </View>
    </View>
  );
}
