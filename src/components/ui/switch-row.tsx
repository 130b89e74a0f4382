import { Switch } from 'react-native';

import type { IconName } from './icon-symbols';
import { ListRow } from './list-row';
import { useTheme } from './use-theme';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ true: colors.great, false: colors.neutralWind }}
          onValueChange={onChange}
        />
      }
    />
  );
}
