import { View } from 'react-native';

import { useSettings } from '@/hooks/settings/use-settings';

import { IllustratedCard } from '../illustration/illustrated-card';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const BENEFITS = [
  { icon: 'wind', text: 'The wind on every road, out and back' },
  { icon: 'calendar', text: 'The best time to ride this week' },
  { icon: 'clothing', text: 'What to wear, eat and drink' },
  { icon: 'privacy', text: 'No ads, no account, no trackers' },
] as const;

export function BenefitsCard() {
  const { profile } = useSettings();
  return (
    <IllustratedCard sky="clear" rider={profile} title="Find your tailwind">
      <View className="gap-1.5">
        {BENEFITS.map(({ icon, text }) => (
          <View key={icon} className="flex-row items-center gap-2.5">
            <Icon name={icon} />
            <Text className="flex-1">{text}</Text>
          </View>
        ))}
      </View>
    </IllustratedCard>
  );
}
