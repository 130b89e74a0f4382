import { router } from 'expo-router';
import { View } from 'react-native';

import { useSettings } from '@/hooks/settings/use-settings';

import { IllustratedCard } from '../illustration/illustrated-card';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

export function AddRouteCard() {
  const { profile } = useSettings();
  return (
    <IllustratedCard
      sky="heat"
      rider={profile}
      title="Add a route"
      message="Start with one you ride often. You’ll see the wind on every stretch, the best time to go and what to wear."
    >
      <View className="gap-1.5 pt-2">
        <Button icon="import" label="Import" onPress={() => router.navigate('/import')} />
        <Text variant="small" color="muted" className="text-center">
          A GPX, TCX or FIT file
        </Text>
      </View>
      <View className="gap-1.5 pt-2">
        <Button
          variant="secondary"
          icon="link"
          label="Connect"
          onPress={() => router.navigate('/connections')}
        />
        <Text variant="small" color="muted" className="text-center">
          Your routes on Strava or Ride with GPS
        </Text>
      </View>
    </IllustratedCard>
  );
}
