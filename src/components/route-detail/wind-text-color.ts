import type { ColorName } from '@/constants/theme';
import type { HalfWind } from '@/domain/verdict/verdict';

export function getWindTextColor({ kind }: HalfWind): ColorName {
  return kind === 'headwind' || kind === 'tailwind' ? kind : 'ink';
}
