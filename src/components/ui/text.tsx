import { clsx } from 'clsx';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { useTheme } from './use-theme';

// Display sizes are large already, so they scale less than body text.
const VARIANTS = {
  display: { className: 'font-display text-[56px] leading-[62px]', maxScale: 1.2 },
  title: { className: 'font-display text-[30px] leading-[36px]', maxScale: 1.4 },
  heading: { className: 'font-heading text-[22px] leading-[27px]', maxScale: 1.6 },
  subheading: { className: 'font-heading text-[18px] leading-[23px]', maxScale: 1.8 },
  body: { className: 'text-[16px] leading-[22px]', maxScale: 2 },
  bodyStrong: { className: 'text-[16px] font-semibold leading-[22px]', maxScale: 2 },
  small: { className: 'text-[14px] leading-[19px]', maxScale: 2 },
  smallStrong: { className: 'text-[14px] font-semibold leading-[19px]', maxScale: 2 },
  caption: { className: 'text-[12px] leading-[16px]', maxScale: 2 },
  label: {
    className: 'text-[12px] font-bold uppercase leading-[16px] tracking-[0.8px]',
    maxScale: 1.6,
  },
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      className={clsx(VARIANTS[variant].className, className)}
      maxFontSizeMultiplier={maxFontSizeMultiplier ?? VARIANTS[variant].maxScale}
      style={[{ color: colors[color], fontVariant: ['tabular-nums'] }, style]}
      {...props}
    />
  );
}
