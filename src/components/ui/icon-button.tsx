import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers; not shown. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  isOutlined?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  isOutlined,
  isDisabled,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'size-11 items-center justify-center rounded-full active:opacity-60',
        isOutlined && 'border-keyline border-outline bg-card',
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={22} color={color} />
    </Pressable>
  );
}
