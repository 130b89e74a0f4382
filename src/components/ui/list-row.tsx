import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

const ROW_CLASS_NAME = 'min-h-[52px] flex-row items-center gap-3 px-4 py-2.5';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  color?: ColorName;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  color,
  trailing,
  onPress,
  isDisabled,
}: ListRowProps) {
  const content = (
    <>
      {icon && <Icon name={icon} size={22} color={color} />}
      <View className="flex-1">
        <Text variant="bodyStrong" color={color}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="forward" size={16} color="muted" />)}
    </>
  );
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(ROW_CLASS_NAME, 'active:bg-inset', isDisabled && 'opacity-40')}
    >
      {content}
    </Pressable>
  );
}
