import { Pressable, View } from 'react-native';

import type { Route } from '@/domain/library/route';

import { WeatherAttribution } from '../attribution/weather-attribution';
import { PlatformAttribution } from '../connections/platform-attribution';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

/** The attribution, and the cue that the detail is one swipe up. */
export function VerdictFooter({ route, onShowDetail }: { route: Route; onShowDetail: () => void }) {
  return (
    <View className="-mb-4 -mt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <WeatherAttribution />
        <Pressable
          role="button"
          onPress={onShowDetail}
          className="min-h-11 flex-row items-center gap-1 px-2 active:opacity-60"
        >
          <Text variant="smallStrong">Details</Text>
          <Icon name="expand" size={16} />
        </Pressable>
      </View>
      <PlatformAttribution record={route} />
    </View>
  );
}
