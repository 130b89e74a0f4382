import { router } from 'expo-router';
import { View } from 'react-native';

import { BestRideFrame } from './best-ride-frame';
import { RideIllustration } from '../illustration/ride-illustration';
import { Button } from '../ui/button';
import { Text } from '../ui/text';

const CONTENT_BY_REASON = {
  'all-flagged': {
    sky: 'storm',
    title: 'A week for the trainer',
    message:
      'Every start has a safety warning for gusts, ice or thunder. Open a route to see where and when.',
  },
  'outside-riding-hours': {
    sky: 'night',
    title: 'No ride fits your hours',
    message: 'None of your routes starts and finishes inside your riding hours this week.',
  },
  'no-forecast': {
    sky: 'cloud',
    title: 'Waiting for a forecast',
    message: 'Your best ride shows here as soon as a route below has a forecast.',
  },
} as const;

export function NoBestRide({ reason }: { reason: keyof typeof CONTENT_BY_REASON }) {
  const { sky, title, message } = CONTENT_BY_REASON[reason];
  return (
    <BestRideFrame>
      <RideIllustration sky={sky} />
      <View className="gap-2 border-t-keyline border-outline p-4">
        <Text variant="heading">{title}</Text>
        <Text color="muted">{message}</Text>
        {reason === 'outside-riding-hours' && (
          <Button
            variant="secondary"
            label="Change riding hours"
            className="mt-1"
            onPress={() => router.navigate('/riding-hours')}
          />
        )}
      </View>
    </BestRideFrame>
  );
}
