import type { ColorName } from '@/constants/theme';
import type { StretchWind } from '@/domain/verdict/verdict';

export function getWindColor({ kind }: StretchWind, neutralColor: ColorName = 'ink'): ColorName {
  return kind === 'headwind' || kind === 'tailwind' ? kind : neutralColor;
}
