import { Platform, useWindowDimensions, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

import { ICON_SYMBOLS, type IconName } from './icon-symbols';
import { useTheme } from './use-theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative symbol. Screen readers skip it, so its control or row needs the label. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  const { SymbolView } = useServices();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  // Android draws a symbol as text, which the font scale would push out of its box.
  const glyphSize = Platform.OS === 'android' ? size / fontScale : size;
  return (
    <View aria-hidden>
      <SymbolView
        name={ICON_SYMBOLS[name]}
        size={glyphSize}
        tintColor={colors[color]}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
