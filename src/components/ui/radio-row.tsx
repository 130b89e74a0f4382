import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { playSelectionHaptic } from './haptics';

interface RadioRowProps {
  isSelected: boolean;
  onSelect: () => void;
  isDisabled?: boolean;
  children: ReactNode;
}

/** One of several exclusive choices in a `ListGroup`. */
export function RadioRow({ isSelected, onSelect, isDisabled, children }: RadioRowProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onSelect();
      }}
      className={clsx(
        'min-h-12 flex-row items-center gap-3 px-4 py-2.5 active:opacity-60',
        isSelected ? 'bg-warningTint' : 'bg-card',
        isDisabled && 'opacity-40',
      )}
    >
      <View className="size-[22px] items-center justify-center rounded-full border-keyline border-ink">
        {isSelected && <View className="size-3 rounded-full bg-ink" />}
      </View>
      <View className="flex-1">{children}</View>
    </Pressable>
  );
}
