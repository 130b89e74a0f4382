import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '../ui/icon';

interface PacingOptionProps {
  isSelected: boolean;
  isDisabled?: boolean;
  onSelect: () => void;
  children: ReactNode;
}

/** A radio button whose label is `children`. */
export function PacingOption({ isSelected, isDisabled, onSelect, children }: PacingOptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onSelect()}
      className="flex-row gap-3 p-4 active:bg-inset"
    >
      <View
        className={clsx(
          'size-6 items-center justify-center rounded-full border-keyline border-ink',
          isSelected && 'bg-ink',
          isDisabled && 'opacity-40',
        )}
      >
        {isSelected && <Icon name="check" size={14} color="ground" />}
      </View>
      <View className="flex-1 gap-1">{children}</View>
    </Pressable>
  );
}
