import { clsx } from 'clsx';
import { View } from 'react-native';

import type { PlatformSource } from '@/domain/library/library-record';
import { PLATFORM_NAMES } from '@/utils/connection/platform-names';

import { Icon } from '../ui/icon';
import { Text } from '../ui/text';

const INACTIVE = { className: 'border-outline bg-inset', color: 'muted' } as const;
const HEALTHY = { className: 'border-onInk bg-good', color: 'onInk' } as const;
const FAILING = { className: 'border-onInk bg-fair', color: 'onInk' } as const;

const STATUS_BADGES = {
  unavailable: { ...INACTIVE, label: 'Unavailable', icon: null },
  disconnected: { ...INACTIVE, label: 'Disconnected', icon: null },
  connected: { ...HEALTHY, label: 'Connected', icon: 'check' },
  syncing: { ...HEALTHY, label: 'Syncing', icon: 'refresh' },
  expired: { ...FAILING, label: 'Expired', icon: 'warning' },
  error: { ...FAILING, label: 'Sync failed', icon: 'warning' },
} as const;

interface ConnectionHeaderProps {
  source: PlatformSource;
  status: keyof typeof STATUS_BADGES;
}

export function ConnectionHeader({ source, status }: ConnectionHeaderProps) {
  const { label, icon, color, className } = STATUS_BADGES[status];
  const name = PLATFORM_NAMES[source];
  return (
    <View
      accessible
      role="heading"
      aria-label={`${name}, ${label}`}
      className="flex-row flex-wrap items-center justify-between gap-2"
    >
      <Text variant="heading">{name}</Text>
      <View
        className={clsx(
          'flex-row items-center gap-1 rounded-3xl border-keyline px-2.5 py-1',
          className,
        )}
      >
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="smallStrong" color={color}>
          {label}
        </Text>
      </View>
    </View>
  );
}
