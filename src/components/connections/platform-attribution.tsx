import { View } from 'react-native';

import type { Ride } from '@/domain/library/ride';
import type { Route } from '@/domain/library/route';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { StravaCredit } from './strava-credit';
import { Text } from '../ui/text';
import { TextLink } from '../ui/text-link';

const WEBSITE_URLS = { activity: 'https://www.strava.com', planner: 'https://ridewithgps.com' };

/** The link and the credits that a platform requires wherever its data is shown. */
export function PlatformAttribution({ record }: { record: Route | Ride }) {
  const { source, externalId } = record;
  if (source === 'file' || externalId === null) return null;
  const isRide = 'deviceName' in record;
  const url = `${WEBSITE_URLS[source]}/${isRide ? 'activities' : 'routes'}/${externalId}`;
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-2">
      <TextLink label={`View on ${PLATFORM_NAMES[source]}`} url={url} />
      <View className="items-center py-1">
        {source === 'activity' && <StravaCredit />}
        {isRide && record.deviceName?.startsWith('Garmin') && (
          <Text variant="caption" color="muted">
            {record.deviceName}
          </Text>
        )}
      </View>
    </View>
  );
}
