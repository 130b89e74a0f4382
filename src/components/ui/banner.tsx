import { clsx } from 'clsx';
import { Pressable, View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

const TONES = {
  info: { className: 'bg-card', icon: 'info' },
  warning: { className: 'bg-warningTint', icon: 'warning' },
  danger: { className: 'bg-dangerTint', icon: 'warning' },
} as const;

interface BannerProps {
  title?: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ title, message, tone = 'info', icon, action }: BannerProps) {
  return (
    <View
      className={clsx(
        'min-h-12 flex-row items-center gap-3 rounded-control border-keyline border-outline px-3',
        TONES[tone].className,
      )}
    >
      <Icon name={icon ?? TONES[tone].icon} />
      <View accessible role={tone === 'info' ? undefined : 'alert'} className="flex-1 py-2.5">
        {title !== undefined && <Text variant="bodyStrong">{title}</Text>}
        {message !== undefined && <Text variant="small">{message}</Text>}
      </View>
      {action && (
        <Pressable
          role="button"
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
        >
          <Text variant="smallStrong" color="link">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
