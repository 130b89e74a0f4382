import { Controller } from 'react-hook-form';

import { getFieldScale, type NumberFieldName } from '@/utils/profile/profile-form-schema';

import type { ProfileFieldProps } from './use-profile-form';
import { TextField } from '../ui/text-field';

interface NumberFieldProps extends ProfileFieldProps {
  name: NumberFieldName;
  label: string;
}

export function NumberField({ name, label, control, units, isDisabled }: NumberFieldProps) {
  const { symbol } = getFieldScale(name, units);
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          label={label}
          aria-label={`${label} (${symbol})`}
          unit={symbol}
          value={field.value}
          error={fieldState.error?.message}
          editable={!isDisabled}
          inputMode="decimal"
          enterKeyHint="done"
          selectTextOnFocus
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}
