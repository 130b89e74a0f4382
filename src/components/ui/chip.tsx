import { clsx } from 'clsx';
import { Pressable } from 'react-native';

import { playSelectionHaptic } from './haptics';
import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';

const EQUAL_WIDTH_MAX_FONT_SCALE = 1.4;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  accessibilityLabel?: string;
  /** Shares its row equally with its siblings. */
  isEqualWidth?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  accessibilityLabel = label,
  isEqualWidth,
}: ChipProps) {
  const color = isSelected ? 'ground' : 'ink';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl border-keyline active:opacity-60',
        isSelected ? 'border-ink bg-ink' : 'border-outline bg-card',
        isEqualWidth ? 'flex-1' : 'px-3',
      )}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="smallStrong"
        color={color}
        maxFontSizeMultiplier={isEqualWidth ? EQUAL_WIDTH_MAX_FONT_SCALE : undefined}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  );
}
