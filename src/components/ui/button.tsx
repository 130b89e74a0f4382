import { clsx } from 'clsx';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { useTheme } from './use-theme';

const VARIANTS = {
  primary: { className: 'border-ink bg-ink', color: 'ground' },
  secondary: { className: 'border-outline bg-card', color: 'ink' },
  danger: { className: 'border-danger bg-card', color: 'danger' },
  plain: { className: 'border-transparent', color: 'link' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  /** Limits the label's growth in a bar of fixed height. */
  maxFontSizeMultiplier?: number;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  maxFontSizeMultiplier,
  className,
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-3xl border-keyline px-4 py-2 active:opacity-60',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text
        variant="bodyStrong"
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
