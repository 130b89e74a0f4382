import { View } from 'react-native';

import { STRAVA_RETENTION_DAYS } from '@/domain/connection/sync-policy';
import type { PlatformSource } from '@/domain/library/library-record';

import { Icon } from '../ui/icon';
import type { IconName } from '../ui/icon-symbols';
import { Text } from '../ui/text';

const DISCLOSURES: Record<PlatformSource, { icon: IconName; text: string }[]> = {
  activity: [
    { icon: 'route', text: 'Reads your saved routes, to forecast them.' },
    { icon: 'replay', text: 'Reads your past rides, to replay your pace.' },
    {
      icon: 'privacy',
      text: `Never posts. Keeps a copy on this phone for ${STRAVA_RETENTION_DAYS} days at most, and deletes it when you disconnect.`,
    },
  ],
  planner: [
    { icon: 'route', text: 'Reads your own routes, to forecast them.' },
    {
      icon: 'privacy',
      text: 'Never edits them. Keeps a copy on this phone, and deletes it when you disconnect.',
    },
  ],
};

/** Says what is read and how to withdraw it. Strava requires this before the authorization. */
export function AccessDisclosure({ source }: { source: PlatformSource }) {
  return (
    <View className="gap-2.5">
      {DISCLOSURES[source].map(({ icon, text }) => (
        <View key={icon} className="flex-row gap-3">
          <Icon name={icon} color="muted" />
          <Text variant="small" className="flex-1">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}
