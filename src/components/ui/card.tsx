import { clsx } from 'clsx';
import { View, type ViewProps } from 'react-native';

import { useTheme } from './use-theme';

/** An ink-outlined card with a hard offset shadow. It has no padding of its own. */
export function Card({ className, style, ...props }: ViewProps) {
  const { offsetShadow } = useTheme();
  return (
    <View
      className={clsx(
        'overflow-hidden rounded-card border-keyline border-outline bg-card',
        className,
      )}
      style={[offsetShadow, style]}
      {...props}
    />
  );
}
