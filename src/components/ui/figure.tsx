import { View } from 'react-native';

import { Text } from './text';

/** A value under its label. Siblings in a row share the spare width. */
export function Figure({ label, value }: { label: string; value: string }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} className="grow gap-0.5">
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="subheading">{value}</Text>
    </View>
  );
}
