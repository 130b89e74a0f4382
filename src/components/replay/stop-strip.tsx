import { clsx } from 'clsx';
import { secondsInMinute } from 'date-fns/constants';
import { View } from 'react-native';

import type { Stop } from '@/domain/ride/recording';

const MIN_LONG_STOP_S = 5 * secondsInMinute;

/** The ride as a line from start to finish, with a dot at each stop. */
export function StopStrip({ stops, distanceM }: { stops: Stop[]; distanceM: number }) {
  return (
    <View aria-hidden className="h-5 justify-center">
      <View className="h-1 rounded-full bg-ink" />
      <View className="absolute inset-x-2 inset-y-0 justify-center">
        {stops.map(({ atM, durationS }) => (
          <View
            key={atM}
            className={clsx(
              'absolute rounded-full border-keyline border-onInk bg-fair',
              durationS >= MIN_LONG_STOP_S ? '-ml-2 size-4' : '-ml-[5px] size-2.5',
            )}
            style={{ left: `${(100 * atM) / distanceM}%` }}
          />
        ))}
      </View>
    </View>
  );
}
