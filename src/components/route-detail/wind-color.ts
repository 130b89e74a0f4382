import type { ColorName } from '@/constants/theme';
import type { HalfWind } from '@/domain/verdict/verdict';

export function getWindColor({ kind }: HalfWind, neutralColor: ColorName = 'ink'): ColorName {
  return kind === 'headwind' || kind === 'tailwind' ? kind : neutralColor;
}
