import { resolveUnits } from '@/domain/units/region';
import type { Units } from '@/domain/units/units';

import { useRegion } from './use-region';
import { useSettings } from '../settings/use-settings';

export function useUnits(): Units {
  return resolveUnits(useSettings().units, useRegion());
}
