import { clsx } from 'clsx';
import type { Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { Icon } from './icon';
import type { IconName } from './icon-symbols';
import { Text } from './text';
import { useTheme } from './use-theme';

interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  unit?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  icon,
  unit,
  error,
  ...inputProps
}: TextFieldProps) {
  const { colors } = useTheme();
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="label" color="muted">
          {label}
        </Text>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-2 rounded-control border-keyline bg-card px-3',
          error === undefined ? 'border-outline' : 'border-danger',
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.muted}
          className="min-h-12 min-w-0 flex-1 text-[17px] text-ink"
          {...inputProps}
        />
        {unit !== undefined && <Text color="muted">{unit}</Text>}
      </View>
      {error !== undefined && (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}
